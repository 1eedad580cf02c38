{% extends "layout.html" %} {% block content %}
<p>Enter this code in the app to sign in:</p>
<p style="font-size: 32px; font-weight: 700; letter-spacing: 6px">{{ code }}</p>
<p>It works once, for the next {{ lifetime_minutes }} minutes.</p>
<p>If you didn’t ask for it, you can ignore this e-mail.</p>
{% endblock %}

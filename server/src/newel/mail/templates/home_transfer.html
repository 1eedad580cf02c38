{% extends "layout.html" %} {% block content %}
<p>
  The owner of <strong>{{ home_name }}</strong> transferred it to you. Its projects, records and
  members stay as they are.
</p>
<p>From now on your plan decides which features the home has. You can see your plan in Settings.</p>
{% endblock %}

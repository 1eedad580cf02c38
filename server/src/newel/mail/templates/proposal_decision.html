{% extends "layout.html" %} {% block content %}
<p>You proposed <strong>{{ dates }}</strong> for {{ phase_name }}, in {{ project_name }}.</p>
{% if status == "approved" %}
<p>The homeowner approved them, and the schedule now shows them.</p>
{% else %}
<p>
  The homeowner rejected them, so the schedule stays as it was. You can propose other dates in
  Newel.
</p>
{% endif %} {% endblock %}

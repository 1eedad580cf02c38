{% extends "layout.html" %} {% block content %}
<p>
  {{ inviter_name or "A homeowner" }} invited you to {% if project_name %} work on
  <strong>{{ project_name }}</strong> at {{ home_name }}. You’ll see its schedule and to-dos, and
  you can propose new dates and upload files. {% else %} plan
  <strong>{{ home_name }}</strong> together. You’ll see and edit its projects, orders, budgets and
  records. {% endif %}
</p>
<p style="margin: 24px 0">
  <a
    href="{{ url }}"
    style="padding: 12px 20px; border-radius: 12px; background: #2563eb; color: #ffffff; font-weight: 600; text-decoration: none"
    >See the invitation</a
  >
</p>
<p>Open it on your phone, and sign in as {{ email }}.</p>
<p>
  The invitation expires in {{ lifetime_days }} days. If you weren’t expecting it, you can ignore
  this e-mail.
</p>
{% endblock %}

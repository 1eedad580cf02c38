<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Newel</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; font: 16px/1.5 system-ui, sans-serif">
    <div style="max-width: 480px; margin: 0 auto">
      <p style="font-size: 20px; font-weight: 700">Newel</p>
      {% block content %}{% endblock %}
    </div>
  </body>
</html>

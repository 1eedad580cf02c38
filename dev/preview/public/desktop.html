<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Newel preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/desktop.css" />
    <script>
      if (innerWidth < 760) location.replace('/app');
    </script>
  </head>
  <body>
    <iframe title="Newel" src="/app" name="framed" allow="publickey-credentials-get"></iframe>
    <aside id="panel" aria-label="Development panel">Building the app…</aside>
  </body>
</html>

<!doctype html>
<html lang="en" data-api-url="%API_URL%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Newel</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/app.css" />
    <link rel="stylesheet" href="/device.css" />
    <link rel="stylesheet" href="/dialogs.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true">
      <span>9:41</span>
      <svg width="76" height="14" viewBox="0 0 76 14" fill="currentColor">
        <g class="radios">
          <path d="M0 9h3v4H0zM5 7h3v6H5zM10 4h3v9h-3zM15 1h3v12h-3z" />
          <path
            d="M25 5a11.5 11.5 0 0 1 16 0M28 8.2a7.2 7.2 0 0 1 10 0"
            fill="none"
            stroke="currentColor"
            stroke-width="2"
          />
          <path d="m33 13.5-2.8-2.9a4 4 0 0 1 5.6 0z" />
        </g>
        <rect
          x="48.5"
          y="1"
          width="24"
          height="12"
          rx="3.5"
          fill="none"
          stroke="currentColor"
          opacity=".5"
        />
        <rect x="50.5" y="3" width="20" height="8" rx="2" />
        <path d="M74 5a2.2 2.2 0 0 1 0 4z" opacity=".5" />
      </svg>
    </div>
    <div class="home-bar" aria-hidden="true"></div>
    <script src="%BUNDLE_PATH%"></script>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>You’re invited to Newel</title>
    <style>
      :root {
        color-scheme: light dark;
      }
      body {
        margin: 0;
        background: light-dark(#fafbfc, #0f172a);
        color: light-dark(#0f172a, #f8fafc);
        font:
          16px/1.5 system-ui,
          sans-serif;
      }
      main {
        max-width: 420px;
        margin: 0 auto;
        padding: 56px 20px;
      }
      h1 {
        font-size: 26px;
        line-height: 1.2;
      }
      ol {
        margin: 24px 0;
        padding: 12px 16px 12px 40px;
        border: 1px solid light-dark(#e2e8f0, #334155);
        border-radius: 16px;
        background: light-dark(#ffffff, #1e293b);
      }
      li {
        padding: 6px 0;
      }
      a {
        display: block;
        padding: 12px;
        border-radius: 12px;
        background: light-dark(#2563eb, #60a5fa);
        color: light-dark(#ffffff, #0f172a);
        font-weight: 600;
        text-align: center;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>You’re invited to Newel</h1>
      <p>Newel keeps everyone on a renovation working from the same schedule.</p>
      <ol>
        <li>Get Newel from your phone’s app store.</li>
        <li>Sign in with the e-mail address that the invitation was sent to.</li>
        <li>Tap Accept.</li>
      </ol>
      <a href="newel://invitations">I have the app. Open Newel</a>
    </main>
  </body>
</html>

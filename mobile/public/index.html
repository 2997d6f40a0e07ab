<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <meta name="theme-color" content="#0062cc" />
    <title>Equipment Inspection</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="icon" href="/app/icon-192.png" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f5f5f5;
        /* A pull at the top of a checklist must not reload the page, nor a quick second tap zoom it. */
        overscroll-behavior: none;
        touch-action: manipulation;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use this app.</noscript>
    <div id="root"></div>
  </body>
</html>

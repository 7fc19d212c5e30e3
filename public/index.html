<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="referrer" content="no-referrer" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      [role='radio']:focus-visible {
        outline: 2px solid #fbbf24;
        outline-offset: -4px;
        box-shadow: inset 0 0 0 6px #1a1b2e;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0a0b14;
          color: #e2e8f0;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Batti needs JavaScript. In danger, call 112.</noscript>
    <div id="root"></div>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#F6F2E9" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#101714" />
    <title>Private Forum</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-maskable.png" />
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

      /* The page's background until the app has loaded its theme. */
      :root {
        --background: #f6f2e9;
      }

      @media (prefers-color-scheme: dark) {
        :root {
          --background: #101714;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Private Forum needs JavaScript. Switch it on, then reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>

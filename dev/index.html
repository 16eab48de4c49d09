<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Unblot preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100dvh;
        margin: 0;
        background: #dfe4ec;
      }
      iframe {
        width: 100vw;
        height: 100dvh;
        border: 0;
        background: #0b1f36;
      }
      @media (min-width: 500px) {
        iframe {
          width: 390px;
          height: min(844px, 100dvh - 32px);
          border-radius: 40px;
          box-shadow: 0 16px 48px #0b1f3640;
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #2a3442;
        }
      }
    </style>
  </head>
  <body>
    <!-- The frame is a separate window, so that sheets and window dimensions are phone-sized. -->
    <iframe title="Unblot"></iframe>
    <script>
      document.querySelector('iframe').src = `app.html${location.search}`;
    </script>
  </body>
</html>

<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Unblot</title>
    <link rel="icon" href="data:," />
  </head>
  <body style="background: #0b1f36">
    <div id="root"></div>
    <script type="module" src="./step-fit.tsx"></script>
  </body>
</html>

<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="../../src/assets/logo.svg" />
    <title>Crewsquare</title>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash-screen">
      <img src="../../src/assets/logo.svg" alt="" width="96" height="96" />
    </div>
    <script type="module" src="./main.js"></script>
  </body>
</html>

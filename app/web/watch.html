<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Live Wind</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="./watch.css" />
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./watch.ts"></script>
  </body>
</html>

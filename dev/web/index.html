<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kerbfind preview</title>
    <link rel="icon" href="./logo.svg" />
    <link rel="stylesheet" href="./desk/desk.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./desk/main.tsx"></script>
  </body>
</html>

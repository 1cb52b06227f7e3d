<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kerbfind</title>
    <link rel="icon" href="./logo.svg" />
    <link rel="stylesheet" href="./phone/phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>

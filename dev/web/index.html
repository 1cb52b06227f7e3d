<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kerbfind preview</title>
    <link rel="icon" href="./logo.svg" />
  </head>
  <body>
    <iframe title="Phone" src="./phone.html" width="390" height="844"></iframe>
  </body>
</html>

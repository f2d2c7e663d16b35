<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <link rel="icon" href="data:," />
    <title>Tendril preview</title>
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./panel/main.tsx"></script>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta property="og:site_name" content="Turncard">
    <meta property="og:type" content="website">
    <meta name="twitter:card" content="summary">
    <!--page-head-->
    <link rel="icon" href="/icon.png">
    <link rel="apple-touch-icon" href="/icon.png">
    <script type="module" src="/src/main.tsx"></script>
  </head>
  <body>
    <noscript>Turn on JavaScript to see this page.</noscript>
    <div id="root"></div>
  </body>
</html>

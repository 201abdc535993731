<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#007e70" />
    <title>Legal Case Planner</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="preload" as="font" crossorigin href="../assets/fonts/Figtree-Regular.ttf" />
    <link rel="preload" as="font" crossorigin href="../assets/fonts/Figtree-SemiBold.ttf" />
    <link rel="preload" as="font" crossorigin href="../assets/fonts/Figtree-ExtraBold.ttf" />
    <link rel="preload" as="font" crossorigin href="../assets/fonts/MaterialDesignIcons.ttf" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="splash" aria-busy="true"><img src="/icon.svg" alt="Legal Case Planner" width="96" height="96" /></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>

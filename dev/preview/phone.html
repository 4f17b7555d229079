<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="./phone.css" />
    <title>Florin</title>
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true">
      9:41
      <svg width="68" height="13" viewBox="0 0 68 13" fill="currentColor">
        <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 1h3v11h-3z" />
        <path d="M31 12l-8-8a11.5 11.5 0 0 1 16 0z" />
        <rect x="44" y="1" width="21" height="11" rx="3" />
        <rect x="66" y="4.5" width="2" height="4" rx="1" />
      </svg>
    </div>
    <div class="home-indicator"></div>
    <script type="module" src="./phoneEntry.ts"></script>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Kinfolio</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/device.css" />
    <script src="/dev/index.bundle?platform=web&dev=true" defer></script>
  </head>
  <body>
    <div id="root"></div>
    <div id="system-bars" aria-hidden="true">
      <svg viewBox="0 0 78 13" width="78" height="13" fill="currentColor">
        <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3.5h3V12h-3zM15 1h3v11h-3z" />
        <path d="M34.5 12.5 26.5 4a12 12 0 0 1 16 0z" />
        <rect x="50.5" y=".5" width="24" height="12" rx="3.5" fill="none" stroke="#888" />
        <rect x="52.5" y="2.5" width="20" height="8" rx="2" />
        <path d="M76 4.5a2.2 2.2 0 0 1 0 4z" fill="#888" />
      </svg>
    </div>
  </body>
</html>

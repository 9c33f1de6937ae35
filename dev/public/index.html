<!doctype html>
<!-- This page omits the body tags: Expo inserts the phone's entry point before the closing one. -->
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Kinfolio preview</title>
  <link rel="icon" href="data:," />
  <script>
    const parameters = new URLSearchParams(location.search);
    if (parameters.has('bare') || (innerWidth < 700 && !parameters.has('network-only'))) {
      location.replace('/device.html');
    } else {
      const panelScript = document.createElement('script');
      panelScript.src = '/dev/panel/index.bundle?platform=web&dev=true';
      addEventListener('DOMContentLoaded', () => document.head.append(panelScript));
    }
  </script>
  <link rel="stylesheet" href="/panel.css" />
  <div id="root"></div>
</html>

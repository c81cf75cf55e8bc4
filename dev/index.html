<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Gearcast preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./frame.css" />
  </head>
  <body>
    <header>
      <span id="weather-source"></span>
      <button type="button" popovertarget="scenario-menu">Scenarios</button>
    </header>
    <main id="root"></main>
    <nav id="scenario-menu" aria-label="Scenarios" popover>
      <strong>Gearcast preview</strong>
      <p>The map, position, camera and time picker are stand-ins for the phone's own.</p>
    </nav>
    <script type="module" src="./main.js"></script>
  </body>
</html>

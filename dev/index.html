<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Whistlemark</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main id="phone"></main>
    <aside id="panel" aria-label="Preview controls">
      <h2>Preview controls</h2>
      <p>The browser stands in for the phone’s storage, clock and alerts.</p>
      <fieldset>
        <legend>Let time pass</legend>
        <button data-minutes="1">+1 min</button>
        <button data-minutes="5">+5 min</button>
        <button data-minutes="20">+20 min</button>
      </fieldset>
      <fieldset>
        <legend>Change only the phone time</legend>
        <button data-wall-clock-minutes="-60">−1 h</button>
        <button data-wall-clock-minutes="60">+1 h</button>
      </fieldset>
      <label
        ><input type="checkbox" id="fail-write" /> Fail the next write</label
      >
      <label
        ><input type="checkbox" id="deny-notifications" /> Deny
        notifications</label
      >
      <label
        ><input type="checkbox" id="deny-exactAlarms" /> Deny exact
        alarms</label
      >
      <p>Last vibration: <output id="vibration">none</output></p>
      <p>Screen kept on: <output id="wake-lock">no</output></p>
      <p>Clipboard: <output id="clipboard">empty</output></p>
    </aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>

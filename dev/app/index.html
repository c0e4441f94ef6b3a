<!DOCTYPE html>
<html lang="en-NG">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Rumfa</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="banners" role="log" aria-label="Phone notifications"></div>
    <aside id="controls" aria-label="Stand-in phone">
      <h2>Stand-in phone</h2>
      <label><input type="checkbox" name="camera" /> Camera access</label>
      <label><input type="checkbox" name="photos" /> Gallery access</label>
      <label
        ><input type="checkbox" name="notifications" /> Notification
        access</label
      >
      <label
        ><input type="checkbox" name="whatsApp" /> WhatsApp installed</label
      >
      <label
        >Text size <input type="range" min="1" max="2" step="0.1" value="1"
      /></label>
      <form>
        <input
          name="link"
          aria-label="Incoming link"
          placeholder="rumfa://s/handle"
          required
        />
        <button>Follow</button>
      </form>
      <p>To go offline, use the browser's network tools.</p>
    </aside>
    <script type="module" src="/main.ts"></script>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Mohar inbox</title>
    <link rel="icon" href="icon.svg" />
    <link rel="stylesheet" href="inbox.css" />
    <script type="module" src="inbox.js"></script>
  </head>
  <body>
    <header>
      <img src="icon.svg" alt="" width="44" height="44" />
      <div>
        <h1>Mohar inbox</h1>
        <p>Everyone here is fictional, and no message leaves this computer.</p>
      </div>
      <p id="connection" role="status">Connecting</p>
    </header>

    <main>
      <section class="messages" aria-labelledby="messages-heading">
        <h2 id="messages-heading">SMS and mail</h2>
        <p id="empty-inbox">
          <strong>No messages yet</strong>
          Copy a resident’s number into the app and ask for an OTP. It appears here.
        </p>
        <ol id="messages" aria-live="polite"></ol>
      </section>

      <section class="residents" aria-labelledby="residents-heading">
        <h2 id="residents-heading">Residents</h2>
        <p class="hint">
          Select a value to copy it. An address update with PIN code <strong>999999</strong> is rejected.
        </p>
        <ul id="residents"></ul>
      </section>
    </main>

    <template id="resident-template">
      <li>
        <img alt="" width="64" height="80" />
        <div>
          <h3 data-field="name"></h3>
          <p class="trait" data-field="trait"></p>
          <dl>
            <div><dt>Number</dt><dd><button class="number" data-field="identityNumber"></button></dd></div>
            <div><dt>Mobile</dt><dd><button data-field="mobile"></button></dd></div>
            <div><dt>Email</dt><dd><button data-field="email"></button></dd></div>
            <div><dt>Enrolment</dt><dd><button data-field="enrolmentId"></button></dd></div>
          </dl>
        </div>
      </li>
    </template>

    <template id="message-template">
      <li>
        <p class="meta">
          <span class="channel" data-field="channel"></span>
          <span data-field="to"></span>
          <time data-field="time"></time>
        </p>
        <p class="text" data-field="text"></p>
        <button class="code" data-field="code"></button>
      </li>
    </template>

    <p id="toast" role="status"></p>
  </body>
</html>

:root {
  color-scheme: light dark;
  --background: light-dark(#f7f8fc, #060c17);
  --surface: light-dark(#ffffff, #0f1728);
  --text: light-dark(#141f33, #f5f7fb);
  --muted: light-dark(#5a6477, #a3acbd);
  --border: light-dark(#dfe3ec, #222d42);
  --primary: light-dark(#5b34d6, #b7a2f5);
  --primary-soft: light-dark(#ebe6fb, #211c45);
}

* { box-sizing: border-box; margin: 0; padding: 0; }

body {
  max-width: 1320px;
  margin: 0 auto;
  padding: 20px;
  background: var(--background);
  color: var(--text);
  font: 15px/1.5 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  flex-wrap: wrap;
  gap: 14px;
  align-items: center;
  padding: 22px 26px;
  border-radius: 28px;
  background: linear-gradient(115deg, #150d3b, #3d1fa3 60%, #6a45dd);
  color: #ffffff;
}
header div { flex: 1 1 180px; }
header div p { color: #d9d0f7; }

h1 { font-size: 22px; line-height: 1.3; }
h2 { font-size: 19px; }
h3 { font-size: 16px; line-height: 1.35; }
ol, ul { list-style: none; }

#connection { padding: 5px 14px; border-radius: 99px; background: #150d3b; font-size: 13px; font-weight: 600; }
#connection::before { content: '● '; color: #fb8a8a; }
#connection.connected::before { color: #4ade9f; }

main { display: grid; gap: 28px; align-items: start; margin-top: 28px; }

button {
  padding: 2px 6px;
  border: 0;
  border-radius: 8px;
  background: none;
  color: inherit;
  font: inherit;
  font-variant-numeric: tabular-nums;
  text-align: start;
  cursor: copy;
}
button:hover { background: var(--primary-soft); }
button:focus-visible { outline: 2px solid var(--primary); }

li, #empty-inbox { padding: 16px; border: 1px solid var(--border); border-radius: 22px; background: var(--surface); }

.hint, .trait, .meta, dt { color: var(--muted); font-size: 13px; }

#residents { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(400px, 100%), 1fr)); gap: 12px; margin-top: 12px; }
#residents li { display: flex; gap: 14px; }
#residents img { flex: none; border-radius: 14px; }
dl { margin-top: 6px; font-size: 13px; }
dl div { display: flex; align-items: baseline; }
dt { flex: none; width: 68px; }
.number { color: var(--primary); font-size: 16px; font-weight: 700; }

#messages { display: grid; gap: 12px; max-height: 60vh; margin-top: 12px; overflow-y: auto; }
#messages li:first-child { border-color: var(--primary); }
#empty-inbox { margin-top: 12px; padding: 36px 24px; color: var(--muted); text-align: center; }
#empty-inbox strong { display: block; color: var(--text); font-size: 17px; }
.meta { display: flex; gap: 8px; }
.meta time { flex: none; margin-inline-start: auto; }
.channel { flex: none; color: var(--primary); font-weight: 700; }
.text { margin-top: 6px; white-space: pre-wrap; }
.code {
  margin-top: 10px;
  padding: 6px 18px;
  border-radius: 99px;
  background: var(--primary-soft);
  color: var(--primary);
  font-size: 22px;
  font-weight: 700;
  letter-spacing: 0.12em;
}

#toast:not(:empty) {
  position: fixed;
  bottom: 24px;
  left: 50%;
  padding: 10px 20px;
  border-radius: 99px;
  background: var(--text);
  color: var(--background);
  translate: -50%;
}

@media (min-width: 900px) {
  main { grid-template-columns: 380px 1fr; }
  .messages { position: sticky; top: 20px; }
  #messages { max-height: calc(100vh - 82px); }
}

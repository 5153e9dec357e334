const POLL_INTERVAL_MS = 1000;
const TOAST_DURATION_MS = 1500;
const OTP_PATTERN = /\b\d{6}\b/;

const messageList = document.getElementById('messages');
let renderedItemsByKey = new Map();
let toastTimer;

async function fetchJson(path) {
  const response = await fetch(path);
  if (!response.ok) throw new Error(`GET ${path} returned status ${response.status}`);
  return response.json();
}

/** Fills a template through textContent only, so a value is never parsed as HTML. */
function renderTemplate(templateId, values) {
  const item = document.getElementById(templateId).content.firstElementChild.cloneNode(true);
  for (const element of item.querySelectorAll('[data-field]')) {
    const value = values[element.dataset.field];
    if (value) element.textContent = value;
    else (element.closest('dl > div') ?? element).remove();
  }
  return item;
}

function renderResident(resident) {
  const identityNumber = resident.identityNumber.replace(/\d{4}(?=\d)/g, '$& ');
  const item = renderTemplate('resident-template', { ...resident, identityNumber });
  item.querySelector('img').src = `portraits/${resident.identityNumber}`;
  return item;
}

function renderMessage({ to, text, sentAt }) {
  return renderTemplate('message-template', {
    to,
    text,
    channel: to.includes('@') ? 'Mail' : 'SMS',
    time: new Date(sentAt).toLocaleTimeString(),
    code: OTP_PATTERN.exec(text)?.[0],
  });
}

/** Keeps the elements of unchanged messages, so that focus and text selection survive a poll. */
function showMessages(messages) {
  const itemsByKey = new Map();
  for (const message of messages.toReversed()) {
    const key = JSON.stringify(message);
    const item = itemsByKey.get(key) ?? renderedItemsByKey.get(key) ?? renderMessage(message);
    if (!item.isConnected) messageList.prepend(item);
    itemsByKey.set(key, item);
  }
  for (const [key, item] of renderedItemsByKey) {
    if (!itemsByKey.has(key)) item.remove();
  }
  renderedItemsByKey = itemsByKey;
  document.getElementById('empty-inbox').hidden = messages.length > 0;
}

function showConnection(isConnected) {
  const indicator = document.getElementById('connection');
  const label = isConnected ? 'Live' : 'Server stopped';
  if (indicator.textContent !== label) indicator.textContent = label;
  indicator.classList.toggle('connected', isConnected);
}

function showToast(text) {
  const toast = document.getElementById('toast');
  toast.textContent = text;
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => (toast.textContent = ''), TOAST_DURATION_MS);
}

async function pollServer() {
  const residentList = document.getElementById('residents');
  try {
    if (residentList.childElementCount === 0) {
      residentList.append(...(await fetchJson('residents?generated=false')).map(renderResident));
    }
    showMessages(await fetchJson('messages'));
    showConnection(true);
  } catch {
    showConnection(false);
  }
  setTimeout(pollServer, POLL_INTERVAL_MS);
}

document.addEventListener('click', async ({ target }) => {
  if (!target.matches('button')) return;
  try {
    await navigator.clipboard.writeText(target.textContent.replaceAll(' ', ''));
    showToast('Copied');
  } catch {
    showToast('The browser did not allow copying');
  }
});

await pollServer();

const fileInput = document.querySelector('#files');
const uploadList = document.querySelector('#uploads');
const uploadTemplate = document.querySelector('#upload');

const ACTIVE_STATES = ['waiting', 'uploading', 'checking'];

let uploadQueue = Promise.resolve();

function showState(row, state) {
  row.dataset.state = state;
  for (const element of row.querySelectorAll('[data-states]')) {
    element.hidden = !element.dataset.states.split(' ').includes(state);
  }
}

/** `body` is null when a proxy answered in place of the server. */
function showResponse(row, body) {
  if (body?.id) {
    row.querySelector('a').href = `/office/transfers/${body.id}`;
    showState(row, body.status);
    return;
  }
  if (body?.error) {
    row.querySelector('.error-message').textContent = body.error.message;
  }
  showState(row, 'failed');
}

/** Resolves when the upload has ended in any way. `fetch` reports no upload progress. */
function uploadFile(row, file) {
  const request = new XMLHttpRequest();
  request.open('POST', '/office/import');
  request.setRequestHeader('Content-Type', 'application/zip');
  request.setRequestHeader('Accept', 'application/json');
  request.responseType = 'json';

  request.upload.onprogress = ({loaded, total}) => {
    row.querySelector('progress').value = loaded / total;
  };
  request.upload.onload = () => showState(row, 'checking');
  request.onload = () => showResponse(row, request.response);
  request.onerror = () => showState(row, 'offline');
  request.onabort = () => showState(row, 'canceled');
  row.querySelector('.cancel').onclick = () => request.abort();

  showState(row, 'uploading');
  return new Promise(resolve => {
    request.onloadend = resolve;
    request.send(file);
  });
}

function enqueueUpload(row, file) {
  if (file.size > Number(fileInput.dataset.maxByteCount)) {
    showState(row, 'tooLarge');
    return;
  }
  showState(row, 'waiting');
  uploadQueue = uploadQueue.then(() => uploadFile(row, file));
}

function addUpload(file) {
  const row = uploadTemplate.content.firstElementChild.cloneNode(true);
  row.querySelector('.file-name').textContent = file.name;
  row.querySelector('.retry').onclick = () => enqueueUpload(row, file);
  enqueueUpload(row, file);
  uploadList.append(row);
}

fileInput.addEventListener('change', () => {
  [...fileInput.files].forEach(addUpload);
  // Choosing the same file again must fire `change` again.
  fileInput.value = '';
});

window.addEventListener('beforeunload', event => {
  if (
    [...uploadList.children].some(row =>
      ACTIVE_STATES.includes(row.dataset.state),
    )
  ) {
    event.preventDefault();
  }
});

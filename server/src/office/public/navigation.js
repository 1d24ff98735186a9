const LINK_RELATIONS_BY_KEY = {ArrowLeft: 'prev', ArrowRight: 'next'};

document.addEventListener('keydown', event => {
  const relation = LINK_RELATIONS_BY_KEY[event.key];
  // With these modifiers the arrow keys are the browser's Back and Forward.
  if (relation && !event.altKey && !event.metaKey) {
    document.querySelector(`a[rel="${relation}"]`)?.click();
  }
});

const currentItem = document.querySelector('.sidebar [aria-current]');
if (currentItem) {
  const sidebar = currentItem.parentElement;
  sidebar.scrollTop = currentItem.offsetTop - sidebar.clientHeight / 2;
}

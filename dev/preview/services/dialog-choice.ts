import type { RequestChoice } from '../../fakes/choice';

function createTextElement(tagName: string, textContent: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent });
}

export const requestChoiceInDialog: RequestChoice = (title, message, options) =>
  new Promise((resolve) => {
    const dialog = document.createElement('dialog');
    dialog.ariaLabel = title;
    dialog.style.cssText =
      'border: 0; border-radius: 16px; font-family: system-ui; text-align: center';
    dialog.oncancel = (event) => event.preventDefault();
    dialog.append(createTextElement('h3', title), createTextElement('p', message));
    for (const option of options) {
      const button = dialog.appendChild(createTextElement('button', option));
      button.style.cssText = 'min-height: 44px; margin: 4px; padding: 0 16px';
      button.onclick = () => {
        dialog.remove();
        resolve(option);
      };
    }
    document.body.appendChild(dialog).showModal();
  });

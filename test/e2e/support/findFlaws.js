// Runs in the page: lists controls that are unnamed or too small, and text that is cut off or untranslated.
export function findFlaws() {
  const CONTROLS =
    'button, textarea, input, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=slider], [role=link]';
  const top = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const shown = (selector) =>
    [...top.querySelectorAll(selector)].filter(
      (node) => node.checkVisibility() && !node.closest('[aria-hidden=true]'),
    );
  const flaws = [];

  for (const control of shown(CONTROLS)) {
    const name =
      control.getAttribute('aria-label') ??
      control.innerText.replace(/\p{Private_Use}/gu, '').trim();
    const { offsetWidth: width, offsetHeight: height } = control;
    if (!name) flaws.push(`a control has no label: ${control.outerHTML.slice(0, 80)}`);
    else if (width < 44 || height < 44) flaws.push(`"${name}" is only ${width}×${height}`);
  }
  for (const text of shown('[dir=auto]')) {
    const isCut =
      text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 8;
    if (isCut) flaws.push(`"${text.innerText.slice(0, 60)}" is cut off`);
    if (/^[a-z]+(\.[a-z]\w+)+$|{{/i.test(text.textContent))
      flaws.push(`"${text.textContent}" is not translated`);
  }
  return flaws;
}

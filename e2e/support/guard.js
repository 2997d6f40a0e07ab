// Runs in the page. What the content security policy blocks never shows up as a request.
function reportBlockedContent() {
  document.addEventListener('securitypolicyviolation', ({ blockedURI, effectiveDirective }) => {
    // Zod tries eval once, and does without it.
    if (blockedURI !== 'eval') window.reportProblem(`Blocked by ${effectiveDirective}: ${blockedURI}`);
  });
}

/** Adds to `problems` each uncaught error in this context, and each attempt to reach an origin not listed. */
export async function watchForProblems(context, origins, problems) {
  context.on('weberror', (event) => problems.push(`Page error: ${event.error().stack || event.error()}`));
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol.startsWith('http') && !origins.includes(url.origin)) {
      problems.push(`Request to another host: ${url}`);
    }
  });
  await context.exposeFunction('reportProblem', (problem) => problems.push(problem));
  await context.addInitScript(reportBlockedContent);
}

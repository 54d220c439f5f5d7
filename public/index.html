<!doctype html>
<html lang="az">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F0F7FF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1A1A2E" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f0f7ff;
        --focus: #1e293b;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      /* On a poor connection, shows that the app is on its way. */
      #root:empty::before {
        content: '';
        width: 28px;
        height: 28px;
        margin: auto;
        border: 4px solid #7c8ca5;
        border-top-color: transparent;
        border-radius: 50%;
        opacity: 0;
        animation: turn 1s linear 1s infinite;
      }
      @keyframes turn {
        from {
          opacity: 1;
        }
        to {
          opacity: 1;
          transform: rotate(1turn);
        }
      }
      :focus-visible {
        outline: 2px solid var(--focus);
        outline-offset: 2px;
      }
      input:focus-visible,
      [tabindex='-1']:focus-visible {
        outline: none;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #1a1a2e;
          --focus: #ffffff;
        }
      }
    </style>
  </head>
  <body>
    <noscript>JavaScript lazımdır. JavaScript is needed. Нужен JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

@font-face {
  font-family: "Roboto-Regular";
  src: url("../src/assets/fonts/Roboto-Regular.ttf");
}

@font-face {
  font-family: "Roboto-Medium";
  src: url("../src/assets/fonts/Roboto-Medium.ttf");
}

@font-face {
  font-family: "Roboto-Bold";
  src: url("../src/assets/fonts/Roboto-Bold.ttf");
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
  height: 100%;
  overflow: hidden;
}

/* Wider than a tablet, the app is a phone-width column. Sheets are appended to the body, and the
   transform makes it the box that their fixed positions refer to. */
@media (min-width: 900px) {
  html {
    background: #d6ecf6;
  }

  body {
    width: 420px;
    margin: 0 auto;
    transform: translateZ(0);
    box-shadow: 0 0 40px rgb(18 18 18 / 15%);
  }

  * {
    scrollbar-width: none;
  }
}

body {
  margin: 0;
  background: #d9d6d0;
  color: #241f2b;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

#root {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 16px;
}

iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 24px;
}

aside {
  display: grid;
  gap: 10px;
  width: 340px;
}

h2 {
  margin: 10px 0 0;
  font-size: 15px;
}

label {
  display: flex;
  justify-content: space-between;
  gap: 12px;
}

ul {
  max-height: 180px;
  margin: 0;
  padding-left: 18px;
  overflow: auto;
}

body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: center;
  gap: 32px;
  min-height: 100vh;
  margin: 0;
  background: #dad8eb;
  color: #1d1a49;
  font: 16px/1.4 Figtree-Regular;
}
iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 8px solid #1d1a49;
  border-radius: 36px;
  background: #f7f6fb;
}
aside {
  display: grid;
  gap: 12px;
  width: 320px;
  max-height: 100vh;
  overflow-y: auto;
}
section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 20px;
  background: #fff;
}
h2,
strong {
  margin: 0;
  font: 17px Figtree-Bold;
}
p {
  margin: 0;
  overflow-wrap: anywhere;
}
output {
  font: 32px Figtree-Bold;
  letter-spacing: 4px;
}
button {
  padding: 8px 12px;
  border: 0;
  border-radius: 16px;
  background: #e3effc;
  color: #0a4888;
  font: inherit;
  cursor: pointer;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.notification {
  display: grid;
  width: 100%;
  background: #ecebf5;
  color: inherit;
  text-align: left;
  white-space: pre-line;
}
@media (max-width: 480px) {
  iframe {
    width: 100vw;
    height: 100vh;
    border: 0;
    border-radius: 0;
  }
}

.preview {
  display: flex;
  flex: 1;
  gap: 48px;
  align-items: center;
  justify-content: center;
  background: #e9e2d0;
  color: #1a1a1d;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.preview > iframe,
.preview > aside {
  height: min(844px, 100vh - 56px);
}

.preview > iframe {
  width: 390px;
  border: 10px solid #1a1a1d;
  border-radius: 36px;
  background: #fff8e7;
  box-shadow: 0 20px 50px #1a1a1d33;
}

.preview > aside {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 400px;
  overflow-y: auto;
}

.preview section {
  display: grid;
  gap: 10px;
  padding: 16px;
  border-radius: 16px;
  background: #fffefa;
}

.preview h2 {
  margin: 0;
  font-size: 15px;
}

.preview p {
  margin: 0;
  color: #5b6270;
  white-space: pre-wrap;
}

.preview code {
  user-select: all;
}

.preview button {
  padding: 5px 12px;
  border: 1px solid #1a1a1d;
  border-radius: 999px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.preview .row {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}

.preview select {
  width: 220px;
  padding: 6px 8px;
  border: 1px solid #c9c2b0;
  border-radius: 8px;
  background: none;
  font: inherit;
}

.preview .labels {
  display: grid;
  gap: 10px;
  max-height: 330px;
  overflow-y: auto;
}

.preview .labels button {
  padding: 6px;
  border-color: #c9c2b0;
  border-radius: 10px;
  background: #ffffff;
}

.preview .labels img {
  display: block;
  width: 100%;
}

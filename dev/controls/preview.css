body {
  background: #24292d;
  color: #f4f1e8;
  font:
    15px/1.35 Barlow-Regular,
    sans-serif;
  margin: 0;
}
main {
  align-items: flex-start;
  display: flex;
  flex-wrap: wrap;
  gap: 32px;
  justify-content: center;
  padding: 16px;
}
.phone {
  background: #000;
  border-radius: 36px;
  box-shadow: 0 0 0 2px #48525a;
  padding: 12px;
}
@media (min-width: 920px) {
  .phone:has(iframe[width='390']) {
    position: sticky;
    top: 16px;
  }
}
iframe {
  border: 0;
  border-radius: 24px;
  display: block;
  max-height: calc(100vh - 56px);
}
aside {
  display: grid;
  gap: 8px;
  width: 440px;
  max-width: 100%;
}
h1 {
  font: 26px BarlowSemiCondensed-Bold;
  margin: 0;
}
h2 {
  color: #9ba6ad;
  font: 12px Barlow-SemiBold;
  letter-spacing: 1.2px;
  margin: 0;
  text-transform: uppercase;
}
section {
  background: #171c20;
  border-radius: 16px;
  display: grid;
  gap: 6px;
  padding: 10px 14px;
}
p {
  color: #9ba6ad;
  margin: 0;
}
p b {
  color: #f4f1e8;
  font-family: Barlow-SemiBold;
  font-weight: normal;
}
p[role='alert'] {
  color: #ff5a4a;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
button,
::file-selector-button {
  background: #323b42;
  border: 0;
  border-radius: 10px;
  color: inherit;
  cursor: pointer;
  font: 14px Barlow-SemiBold;
  padding: 7px 10px;
}
button[aria-pressed='true'] {
  background: #5cc8f5;
  color: #0c0f11;
}
button.primary {
  background: #f4f1e8;
  color: #0c0f11;
  font-size: 17px;
  padding: 12px;
}
.slider {
  align-items: center;
  display: grid;
  gap: 8px;
  grid-template-columns: 136px 1fr 52px;
}
.slider span:last-child {
  font-variant-numeric: tabular-nums;
  text-align: right;
}
input {
  accent-color: #5cc8f5;
  font: inherit;
}

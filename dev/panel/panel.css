body {
  margin: 0;
  background: #eceef1;
  color: #1c1e21;
  font:
    13px/1.4 system-ui,
    sans-serif;
}

.simulator {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 16px;
}

.phone {
  width: 390px;
  height: min(844px, 100vh - 52px);
  border: 10px solid #000;
  border-radius: 40px;
  background: #1a1a1a;
}

aside {
  width: 400px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}

h1 {
  margin: 0 0 8px;
  font-size: 16px;
}

details {
  margin-bottom: 6px;
  padding: 8px 12px;
  border: 1px solid #d0d4da;
  border-radius: 6px;
  background: #fff;
}

summary {
  font-weight: 600;
  cursor: pointer;
}

.section-body {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 8px;
}

.section-body > :not(button) {
  width: 100%;
  margin: 0;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

ul {
  padding: 0;
  list-style: none;
}

li + li {
  margin-top: 6px;
}

output {
  overflow-wrap: anywhere;
}

[role='alert'] {
  color: #b3261e;
}

.sensor-prompt {
  width: calc(100% - 20px);
  max-width: 410px;
  margin: auto auto 10px;
  padding: 24px 12px 8px;
  border-radius: 28px;
  background: var(--card);
  color: var(--ink);
  font-family: system-ui, sans-serif;
  font-size: 14px;
  text-align: center;
}

.sensor-prompt::backdrop {
  background: rgb(0 0 0 / 45%);
}

.sensor-prompt h2 {
  font-size: 20px;
  font-weight: 600;
}

.sensor-prompt p {
  color: var(--faint);
}

.sensor-prompt button {
  min-height: 44px;
  padding: 0 12px;
  border-radius: 16px;
  outline-color: var(--pine);
  color: var(--pine);
  font-weight: 600;
}

.sensor-prompt button:active {
  opacity: 0.7;
}

.sensor-prompt .sensor {
  display: grid;
  justify-items: center;
  gap: 10px;
  margin: 14px auto;
  padding: 12px;
}

.sensor-prompt svg {
  padding: 16px;
  border-radius: 50%;
  background: var(--well);
}

.sensor-prompt footer {
  display: flex;
  justify-content: space-between;
}

.desk {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: var(--well);
  color: var(--ink);
  font-family: Fraunces_400Regular, serif;
}

.desk iframe {
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #12100e;
  border-radius: 36px;
  box-shadow: 0 20px 60px rgb(0 0 0 / 30%);
}

.desk aside {
  display: grid;
  grid-template-columns: 100%;
  gap: 14px;
  width: 250px;
}

.desk h1 {
  font:
    34px Fraunces_600SemiBold,
    serif;
}

.desk p {
  color: var(--faint);
  font-size: 14px;
}

.desk label,
.desk select,
.desk button {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 14px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--card);
  cursor: pointer;
}

.desk input {
  width: 18px;
  height: 18px;
  accent-color: var(--pine);
}

.desk input[type='range'] {
  flex: 1;
}

/* Tailwind would otherwise draw placeholders in a grey of too little contrast. */
#root ::placeholder,
#root :placeholder-shown {
  color: var(--faint);
}

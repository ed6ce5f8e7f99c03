import { useState } from 'react'

/** A number or date field. It reports valid text only, and keeps what is typed until it is left. */
export default function InputRow({ label, value, onChange, ...inputProps }) {
  const [draft, setDraft] = useState(null)

  function handleChange({ target }) {
    setDraft(target.value)
    if (target.validity.valid) onChange(target.value)
  }

  return (
    <label className='sim-row'>
      <span>{label}</span>
      <input
        required
        className='sim-input'
        value={draft ?? value}
        onFocus={() => setDraft(value)}
        onBlur={() => setDraft(null)}
        onChange={handleChange}
        {...inputProps}
      />
    </label>
  )
}

export default function SwitchRow({ label, value, onChange }) {
  return (
    <label className='sim-row'>
      <span>{label}</span>
      <input
        type='checkbox'
        role='switch'
        className='sim-switch'
        checked={value}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  )
}

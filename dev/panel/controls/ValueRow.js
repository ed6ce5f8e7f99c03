export default function ValueRow({ label, value }) {
  return (
    <div className='sim-row'>
      <span>{label}</span>
      <output aria-label={label}>{value}</output>
    </div>
  )
}

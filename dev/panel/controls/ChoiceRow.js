/** One choice among `options`, which are strings or `{ value, label }`. */
export default function ChoiceRow({ label, options, value, onChange }) {
  const choices = options.map((option) =>
    typeof option === 'string' ? { value: option, label: option } : option
  )

  return (
    <div className='sim-row'>
      <span>{label}</span>
      <div role='radiogroup' aria-label={label} className='sim-choices'>
        {choices.map((choice) => (
          <button
            key={choice.label}
            type='button'
            role='radio'
            aria-checked={choice.value === value}
            onClick={() => onChange(choice.value)}
          >
            {choice.label}
          </button>
        ))}
      </div>
    </div>
  )
}

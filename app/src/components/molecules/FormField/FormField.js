import { useController } from 'react-hook-form';
import { Field } from '@/components/atoms';

/** A Field bound to a react-hook-form `control`. */
export function FormField({ control, name, ...props }) {
	const { field, fieldState } = useController({ control, name });
	const { ref, value, onChange, onBlur } = field;
	return (
		<Field
			ref={ref}
			value={value}
			error={fieldState.error?.message}
			onChangeText={onChange}
			onBlur={onBlur}
			{...props}
		/>
	);
}

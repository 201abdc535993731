import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { useTheme } from 'styled-components/native';

/** Decoration only: the control or text beside it carries the name. */
const Icon = ({ name, size = 22, tone = 'text' }) => <MaterialDesignIcons aria-hidden name={name} size={size} color={useTheme().colors[tone]} />;

export default memo(Icon);

import { useEffect } from 'react';
import { View } from 'react-native';

/** Reports its size alone. The browser build's `onLayout` would also work out its place in the page, at 2 ms a row. */
const ListCell = ({ ref, onLayout, ...props }) => {
  useEffect(() => {
    const observer = new ResizeObserver(([{ contentRect: layout }]) => onLayout({ nativeEvent: { layout } }));
    observer.observe(ref.current);
    return () => observer.disconnect();
  }, [ref, onLayout]);
  return <View ref={ref} {...props} />;
};

export default ListCell;

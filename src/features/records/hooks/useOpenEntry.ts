import { useNavigation } from '@react-navigation/native';

export function useOpenEntry(entryId: string): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('RecordEntry', { entryId });
}

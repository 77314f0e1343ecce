export function TopicDetailScreen(): null {
  return null;
}

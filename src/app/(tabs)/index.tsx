export default function Scaffold(): null {
  return null;
}

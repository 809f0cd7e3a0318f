export function OtherTabNotice() {
  return (
    <main className="notice">
      <h1>Stockbed is open in another tab</h1>
      <p>
        A browser lets one tab at a time use the app’s database. Close the other tab and this one
        will start. To act as a second phone, open a private window.
      </p>
    </main>
  );
}

<div id="masthead"></div>
<noscript
  ><p class="notice">
    This page needs JavaScript. Open it in a web browser, not in a file preview.
  </p></noscript
>

<main id="opening">
  <section class="card">
    <h2><span class="step">1</span> Choose the backup</h2>
    <p class="muted">
      Its name starts with “Kinfolio” and ends in “.tar”. If you unpacked it, choose the folder that
      this page is in.
    </p>
    <div class="actions">
      <button id="choose-file" class="filled">Choose the backup file</button>
      <button id="choose-directory">Choose the unpacked folder</button>
    </div>
    <input id="file-input" type="file" multiple hidden />
    <input id="directory-input" type="file" webkitdirectory hidden />
    <p id="backup-description" class="notice success" role="status"></p>
    <p id="backup-error" class="notice" role="alert"></p>
  </section>

  <form id="code-form" class="card" autocomplete="off">
    <h2><span class="step">2</span> <label for="code">Type the recovery code</label></h2>
    <p id="code-hint" class="muted">
      It is on the printed Emergency Kit: 8 groups of 5 characters. Capitals and spaces don’t
      matter.
    </p>
    <textarea
      id="code"
      rows="2"
      spellcheck="false"
      autocapitalize="characters"
      autocorrect="off"
      aria-describedby="code-hint code-error"
    ></textarea>
    <p id="code-error" class="notice" role="alert"></p>
    <div class="actions"><button id="open" class="filled">Open the backup</button></div>
    <progress id="progress" aria-label="Opening the backup" hidden></progress>
  </form>
  <p class="muted footnote">
    This page works without the internet and sends nothing. Your browser may call choosing a folder
    an “upload”, but the files stay on this computer.
  </p>
</main>

<main id="reader" hidden>
  <nav aria-label="Backup contents">
    <div class="switch">
      <button id="show-summary">Family summary</button>
      <button id="show-records">All records</button>
    </div>
    <input
      id="search"
      type="search"
      placeholder="Search"
      aria-label="Search the records"
      autocomplete="off"
      spellcheck="false"
    />
    <button id="toggle-secrets"></button>
    <button id="print">Print</button>
    <button id="close">Close</button>
  </nav>
  <p id="reader-warning" class="notice" role="alert"></p>
  <div id="content"></div>
  <p id="record-count" class="muted footnote" role="status"></p>
  <div class="actions centered"><button id="show-more">Show more</button></div>
</main>

# For each row of clips.tsv in batch_directory, imposes <name>.PitchTier on <name>.flat.wav, trims
# it to start..end, scales its RMS level to loudness_db (dBFS) and writes <name>.wav.
form Apply pitch contours
  sentence batch_directory
  real loudness_db
endform

# Praat's intensity, in dB SPL, of a signal whose RMS level is 0 dBFS.
full_scale_db = 93.98
maximum_peak = 0.9

clips = Read Table from tab-separated file: batch_directory$ + "/clips.tsv"
clip_count = Get number of rows
for row_index to clip_count
  selectObject: clips
  name$ = Get value: row_index, "name"
  start_time = Get value: row_index, "start"
  end_time = Get value: row_index, "end"
  path_prefix$ = batch_directory$ + "/" + name$

  Read from file: path_prefix$ + ".flat.wav"
  manipulation = To Manipulation: 0.01, 120, 300
  Read from file: path_prefix$ + ".PitchTier"
  plusObject: manipulation
  Replace pitch tier
  selectObject: manipulation
  Get resynthesis (overlap-add)

  Extract part: start_time, end_time, "rectangular", 1, "no"
  Scale intensity: full_scale_db + loudness_db
  peak = Get absolute extremum: 0, 0, "none"
  if peak > maximum_peak
    Scale peak: maximum_peak
  endif
  Save as WAV file: path_prefix$ + ".wav"
endfor

;; Writes HTS full-context labels from explicit syllables and pitch accents.

(define (add_intonation_event utt syllable label)
  (if (not (item.relation syllable 'Intonation))
      (utt.relation.append utt 'Intonation syllable))
  (item.relation.append_daughter
   syllable 'Intonation (utt.relation.append utt 'IntEvent (list label))))

(define (assign_accents utt accents)
  "Replace Festival's accent prediction. accents holds one 0/1 flag per syllable."
  (utt.relation.create utt 'IntEvent)
  (utt.relation.create utt 'Intonation)
  (mapcar (lambda (syllable accent)
            (if (equal? accent 1) (add_intonation_event utt syllable "H*")))
          (utt.relation.items utt 'Syllable)
          accents)
  (add_intonation_event utt (utt.relation.last utt 'Syllable) "L-L%"))

(define (write_labels entries accents output_path)
  "Write the labels of the lexicon entries to output_path, without generating a waveform."
  (mapcar lex.add.entry entries)
  (let ((utt (eval (list 'Utterance 'Words (mapcar car entries)))))
    (Parameter.set 'Phrase_Method 'cart_tree)
    (set! phrase_cart_tree '((n.name is 0) ((BB)) ((NB))))
    (Initialize utt) (POS utt) (Phrasify utt) (Word utt) (Pauses utt)
    (assign_accents utt accents)
    (Duration utt)
    (hts_dump_feats utt hts_feats_list output_path)))

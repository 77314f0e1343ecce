id: chart-abbreviations
order: 25
group: team
roles: [doctor, nurse, student]
exams: [OET, NCLEX, USMLE, PLAB]
coverTermId: bp
titles: { en: Abbreviations in the notes, es: Abreviaturas de la historia clínica, pt: Abreviaturas no prontuário, fr: Abréviations du dossier, de: Abkürzungen in der Akte, ru: Сокращения в истории болезни, it: Abbreviazioni in cartella, tr: Hasta dosyasındaki kısaltmalar, pl: Skróty w dokumentacji, hi: नोट्स के संक्षिप्त रूप, ko: 의무 기록 약어, vi: Chữ viết tắt trong bệnh án, id: Singkatan dalam rekam medis, ar: اختصارات السجل الطبي }
terms:
  - id: bp
    term: BP
    ipa: ˌbi ˈpi
    partOfSpeech: abbreviation
    definition: Letters for the force in the arteries, recorded as one number over another.
    variants: [fullForm: blood pressure]
    synonymIds: [blood-pressure]
    examples:
      - toColleague: Her [BP] is ninety over fifty.
      - inNotes: "[BP] 182/104 in right arm, repeated with a larger cuff."
      - fromPatient: I've been on ramipril for my [BP] since it went sky-high last year.
    translations: { es: presión arterial, pt: pressão arterial, fr: tension artérielle, de: Blutdruck, ru: артериальное давление, it: pressione arteriosa, tr: kan basıncı, pl: ciśnienie tętnicze, hi: रक्तचाप, ko: 혈압, vi: huyết áp, id: tekanan darah, ar: ضغط الدم }
    picture: scene bp background=amber

  - id: prn
    term: PRN
    ipa: ˌpi ˌɑr ˈɛn
    partOfSpeech: abbreviation
    definition: Letters for a medicine given only when a symptom calls for it, not at fixed times.
    variants: [fullForm: pro re nata, fullForm: as needed]
    layTerm: when you need it
    synonymIds: [as-needed]
    examples:
      - toColleague: Is his laxative prescribed regularly or [PRN]?
      - inNotes: Requested [PRN] morphine twice overnight for breakthrough pain.
      - toColleague: The antiemetic is only [PRN], so she won't get it unless she feels sick.
    translations: { es: si precisa, pt: se necessário, fr: si besoin, de: bei Bedarf, ru: по потребности, it: al bisogno, tr: lüzumu hâlinde, pl: doraźnie, hi: ज़रूरत पड़ने पर, ko: 필요시, vi: khi cần, id: bila perlu, ar: عند اللزوم }
    picture: scene prn background=green

  - id: c-o
    term: c/o
    ipa: kəmˈpleɪnz əv
    partOfSpeech: abbreviation
    definition: Written before a symptom to show that the patient says they have it.
    variants: [fullForm: complains of]
    synonymIds: [complain-of]
    examples:
      - inNotes: Rang bell at 02:00 and [c/o] chest tightness.
      - inNotes: Mrs Lee [c/o] "a burning feeling" at the cannula site during the flush.
      - toColleague: You've written "[c/o] headache", so did he tell you that himself?
    translations: { es: refiere, pt: queixa-se de, fr: se plaint de, de: klagt über, ru: жалуется на, it: lamenta, tr: şikâyeti var, pl: skarży się na, hi: की शिकायत है, ko: 호소함, vi: than phiền về, id: mengeluh, ar: يشكو من }
    picture: talk patient(face=wince,hand=chest,age=older) nurse(hand=write,face=serious) heart+pain

  - id: sob
    term: SOB
    ipa: ˌɛs ˌoʊ ˈbi
    partOfSpeech: abbreviation
    definition: Letters for the feeling of not getting enough air; patients may mistake them for an insult.
    variants: [fullForm: shortness of breath, fullForm: short of breath]
    synonymIds: [shortness-of-breath, dyspnoea, breathless, out-of-breath]
    examples:
      - inNotes: Increasing [SOB] on exertion, now stopping for air after ten metres.
      - inNotes: Wheeze and [SOB] improved after the nebuliser.
      - toColleague: The triage note says sudden [SOB], with a respiratory rate of 32.
    translations: { es: falta de aire, pt: falta de ar, fr: essoufflement, de: Atemnot, ru: одышка, it: mancanza di respiro, tr: nefes darlığı, pl: duszność, hi: साँस फूलना, ko: 숨참, vi: khó thở, id: sesak napas, ar: ضيق التنفس }
    picture: patient(face=gasp,hand=chest,age=older,beard=none)+breath lungs+warning

  - id: stat
    term: stat
    ipa: ˈstæt
    partOfSpeech: abbreviation
    definition: A short word in orders that means "do it once, right now".
    variants: [fullForm: statim]
    layTerm: right away
    synonymIds: [straight-away, urgent]
    examples:
      - toColleague: He's crashing; get me an ECG, [stat]!
      - inNotes: One-off [stat] dose of IV antibiotic given within minutes of the order.
      - toColleague: It's prescribed [stat], so give it now; don't wait for the drug round.
    translations: { es: de inmediato, pt: imediatamente, fr: immédiatement, de: sofort, ru: немедленно, it: subito, tr: derhâl, pl: natychmiast, hi: तुरंत, ko: 즉시, vi: ngay lập tức, id: segera, ar: فورًا }
    picture: scene stat background=amber

  - id: hx
    term: Hx
    ipa: ˈhɪstəri
    partOfSpeech: abbreviation
    definition: Written for the story of a patient's health problems up to now.
    variants: [fullForm: history]
    synonymIds: [h-o, past-medical-history]
    examples:
      - inNotes: Strong family [Hx] of bowel cancer on father's side.
      - inNotes: Too drowsy to answer questions, so [Hx] taken from wife.
      - toColleague: The referral says "three-week [Hx] of cough", but he tells me it's been months.
    translations: { es: antecedentes, pt: história clínica, fr: antécédents, de: Anamnese, ru: анамнез, it: anamnesi, tr: öykü, pl: wywiad, hi: रोग का इतिहास, ko: 병력, vi: bệnh sử, id: riwayat, ar: التاريخ المرضي }
    picture: scene hx background=blue

  - id: nkda
    term: NKDA
    ipa: ˌɛn ˌkeɪ ˌdi ˈeɪ
    partOfSpeech: abbreviation
    definition: Letters recording that no medicine has so far caused the patient an immune reaction.
    variants: [fullForm: no known drug allergies]
    examples:
      - inNotes: Allergy status confirmed with patient as [NKDA].
      - toColleague: The chart says [NKDA], but she's just told me that penicillin gives her hives.
      - toPatient: You've never reacted to any medicine, so I'll write [NKDA] in this box.
    translations: { es: sin alergias medicamentosas conocidas, pt: sem alergias medicamentosas conhecidas, fr: pas d'allergie médicamenteuse connue, de: keine Arzneimittelallergien bekannt, ru: лекарственная аллергия не выявлена, it: nessuna allergia nota a farmaci, tr: bilinen ilaç alerjisi yok, pl: brak znanych uczuleń na leki, hi: किसी दवा से ज्ञात एलर्जी नहीं, ko: 알려진 약물 알레르기 없음, vi: chưa ghi nhận dị ứng thuốc, id: tidak ada alergi obat yang diketahui, ar: لا توجد حساسية دوائية معروفة }
    picture: scene nkda background=green

  - id: po
    term: PO
    ipa: ˌpi ˈoʊ
    partOfSpeech: abbreviation
    definition: Letters showing that a medicine, food or drink is swallowed.
    variants: [fullForm: per os, fullForm: by mouth]
    synonymIds: [oral]
    examples:
      - toColleague: She can swallow tablets now, so let's switch her antibiotics from IV to [PO].
      - inNotes: Tolerating [PO] fluids well, so drip discontinued.
      - toColleague: This is written up [PO], but he's vomiting; can we use another route?
    translations: { es: por vía oral, pt: por via oral, fr: par voie orale, de: peroral, ru: внутрь, it: per via orale, tr: ağızdan, pl: doustnie, hi: मुँह से, ko: 경구로, vi: đường uống, id: per oral, ar: عن طريق الفم }
    picture: scene po background=purple

  - id: bd
    term: BD
    ipa: ˌbi ˈdi
    partOfSpeech: abbreviation
    definition: UK letters for something given or done two times each day.
    variants: [fullForm: bis die, fullForm: twice daily, us: BID]
    layTerm: morning and evening
    synonymIds: [twice-daily]
    examples:
      - toColleague: Her apixaban is [BD], at eight in the morning and eight at night.
      - toPatient: On your prescription, [BD] means morning and evening.
      - inNotes: Continue steroid inhaler [BD], with the two doses twelve hours apart.
    translations: { es: dos veces al día, pt: duas vezes ao dia, fr: deux fois par jour, de: zweimal täglich, ru: два раза в день, it: due volte al giorno, tr: günde iki kez, pl: dwa razy dziennie, hi: दिन में दो बार, ko: 1일 2회, vi: ngày hai lần, id: dua kali sehari, ar: مرتين يوميًا }
    picture: scene bd background=green

  - id: tds
    term: TDS
    ipa: ˌti ˌdi ˈɛs
    partOfSpeech: abbreviation
    definition: UK letters for something given or done three times each day.
    variants: [fullForm: ter die sumendum, fullForm: three times a day, us: TID]
    examples:
      - toColleague: His amoxicillin is [TDS], so roughly every eight hours.
      - inNotes: Carers visit [TDS], at breakfast, lunch and teatime.
      - fromPatient: The letter says [TDS]; is that one in the morning, afternoon and evening?
    translations: { es: tres veces al día, pt: três vezes ao dia, fr: trois fois par jour, de: dreimal täglich, ru: три раза в день, it: tre volte al giorno, tr: günde üç kez, pl: trzy razy dziennie, hi: दिन में तीन बार, ko: 1일 3회, vi: ngày ba lần, id: tiga kali sehari, ar: ثلاث مرات يوميًا }
    picture: scene tds background=blue

  - id: qds
    term: QDS
    ipa: ˌkju ˌdi ˈɛs
    partOfSpeech: abbreviation
    definition: UK letters for something given or done four times each day.
    variants: [fullForm: quater die sumendum, fullForm: four times a day, us: QID]
    examples:
      - inNotes: Check blood glucose [QDS], before all three meals and at bedtime.
      - toColleague: Her paracetamol is [QDS], so about every six hours.
      - toColleague: The flucloxacillin is [QDS], but only three of yesterday's four doses are signed for.
    translations: { es: cuatro veces al día, pt: quatro vezes ao dia, fr: quatre fois par jour, de: viermal täglich, ru: четыре раза в день, it: quattro volte al giorno, tr: günde dört kez, pl: cztery razy dziennie, hi: दिन में चार बार, ko: 1일 4회, vi: ngày bốn lần, id: empat kali sehari, ar: أربع مرات يوميًا }
    picture: scene qds background=pink

  - id: o-e
    term: O/E
    ipa: ˌɑn ɪɡˌzæməˈneɪʃən
    partOfSpeech: abbreviation
    definition: Written, mainly in the UK, before what the clinician found by looking, feeling and listening.
    variants: [fullForm: on examination]
    examples:
      - inNotes: "[O/E]: abdomen soft, tender in left iliac fossa, bowel sounds present."
      - inNotes: Reports breast lump, but none palpable [O/E] today.
      - toColleague: Write her story first, then put what you saw and felt under "[O/E]".
    translations: { es: a la exploración, pt: ao exame, fr: à l'examen, de: bei der Untersuchung, ru: при осмотре, it: all'esame obiettivo, tr: muayenede, pl: w badaniu przedmiotowym, hi: जाँच करने पर, ko: 진찰상, vi: khi thăm khám, id: pada pemeriksaan fisik, ar: بالفحص السريري }
    picture: scene o-e background=green

  - id: y-o
    term: y/o
    ipa: ˈjɪr ˌoʊld
    partOfSpeech: abbreviation
    definition: Written after a number to give a person's age.
    variants: [fullForm: year-old, fullForm: years old]
    examples:
      - inNotes: Frail 88 [y/o] woman admitted from her care home.
      - inNotes: Lives with partner and two children, a 6 [y/o] and a teenager.
      - toColleague: The form says 45 [y/o], but his date of birth makes him 54.
    translations: { es: años de edad, pt: anos de idade, fr: âgé de, de: Jahre alt, ru: в возрасте, it: anni di età, tr: yaşında, pl: w wieku, hi: वर्षीय, ko: 세, vi: tuổi, id: berusia, ar: يبلغ من العمر }
    picture: scene y-o background=purple

  - id: dx
    term: Dx
    ipa: ˌdaɪəɡˈnoʊsəs
    partOfSpeech: abbreviation
    definition: Written for the name of the condition that a patient is found to have.
    variants: [fullForm: diagnosis]
    examples:
      - inNotes: Raised lipase confirms the [Dx] of acute pancreatitis.
      - inNotes: "Differential [Dx]: gout, septic arthritis or bleeding into the joint."
      - toColleague: The "admitting [Dx]" box is blank; what do we think is wrong with him?
    translations: { es: diagnóstico, pt: diagnóstico, fr: diagnostic, de: Diagnose, ru: диагноз, it: diagnosi, tr: tanı, pl: rozpoznanie, hi: निदान, ko: 진단, vi: chẩn đoán, id: diagnosis, ar: تشخيص }
    picture: scene dx background=amber

  - id: rx
    term: Rx
    ipa: ˌɑr ˈɛks
    partOfSpeech: abbreviation
    definition: The symbol for a written order for medicine; UK notes also use it for treatment.
    variants: [fullForm: prescription]
    synonymIds: [prescription, tx]
    examples:
      - inNotes: "[Rx] for amoxicillin sent electronically to patient's pharmacy."
      - toPatient: To order a refill, give the pharmacist the [Rx] number on your bottle.
      - inNotes: Lost his paper [Rx] before getting it filled; new one printed and signed.
    translations: { es: receta, pt: receita médica, fr: ordonnance, de: Rezept, ru: рецепт, it: ricetta, tr: reçete, pl: recepta, hi: दवा का पर्चा, ko: 처방, vi: đơn thuốc, id: resep, ar: وصفة طبية }
    picture: scene rx background=blue

  - id: tx
    term: Tx
    ipa: ˈtritmənt
    partOfSpeech: abbreviation
    definition: Written for whatever is done to make a patient better; some teams use it for transplant.
    variants: [fullForm: treatment]
    synonymIds: [treatment, therapy]
    examples:
      - inNotes: "[Tx] options discussed: physiotherapy, steroid injection or surgery."
      - inNotes: Psoriasis is responding well to current [Tx].
      - toColleague: The ambulance sheet says "[Tx] given", then lists oxygen, a splint and pain relief.
    translations: { es: tratamiento, pt: tratamento, fr: traitement, de: Behandlung, ru: лечение, it: trattamento, tr: tedavi, pl: leczenie, hi: इलाज, ko: 치료, vi: điều trị, id: pengobatan, ar: علاج }
    picture: change inpatient(face=sick,wear=thermometer,beard=none) inpatient(face=happy,hand=thumbs-up,beard=none) syringe

  - id: sx
    term: Sx
    ipa: ˈsɪmptəmz
    partOfSpeech: abbreviation
    definition: Written for the problems that a patient feels and reports; some teams use it for surgery.
    variants: [fullForm: symptoms]
    synonymIds: [symptom]
    examples:
      - inNotes: Denies urinary [Sx] such as burning or frequency.
      - inNotes: Cough and sore throat since Monday; advised to return if [Sx] worsen.
      - toColleague: The GP's letter just says "flu-like [Sx]"; does that include a fever?
    translations: { es: síntomas, pt: sintomas, fr: symptômes, de: Symptome, ru: симптомы, it: sintomi, tr: belirtiler, pl: objawy, hi: लक्षण, ko: 증상, vi: triệu chứng, id: gejala, ar: أعراض }
    picture: scene sx background=blue

  - id: nad
    term: NAD
    ipa: ˌɛn ˌeɪ ˈdi
    partOfSpeech: abbreviation
    definition: UK letters meaning that a check found nothing wrong; in US notes, that the patient looks comfortable.
    variants: [fullForm: no abnormality detected, fullForm: no acute distress]
    synonymIds: [wnl, unremarkable]
    examples:
      - toColleague: I dipped his urine and it was [NAD].
      - inNotes: Ears and throat examined, both [NAD]; source of fever still not found.
      - toPatient: Don't worry, [NAD] beside your chest examination means that we found nothing wrong.
    translations: { es: sin hallazgos patológicos, pt: sem alterações, fr: rien à signaler, de: ohne Befund, ru: без патологии, it: nulla da rilevare, tr: patoloji saptanmadı, pl: bez odchyleń, hi: कोई असामान्यता नहीं मिली, ko: 이상 소견 없음, vi: không phát hiện bất thường, id: tidak ada kelainan, ar: لم يُكتشف أي خلل }
    picture: scene nad background=purple

  - id: wnl
    term: WNL
    ipa: ˌdʌbəlju ˌɛn ˈɛl
    partOfSpeech: abbreviation
    definition: Letters, mainly US, showing that a result falls inside the healthy range.
    variants: [fullForm: within normal limits]
    synonymIds: [unremarkable]
    examples:
      - inNotes: Sodium 139 and potassium 4.2, both [WNL].
      - inNotes: Liver enzymes were high last month but are now back [WNL].
      - toColleague: Don't just chart "vitals [WNL]"; write the numbers, even if they're all in range.
    translations: { es: dentro de los límites normales, pt: dentro dos limites da normalidade, fr: dans les limites de la normale, de: im Normbereich, ru: в пределах нормы, it: nei limiti della norma, tr: normal sınırlarda, pl: w granicach normy, hi: सामान्य सीमा में, ko: 정상 범위 내, vi: trong giới hạn bình thường, id: dalam batas normal, ar: ضمن الحدود الطبيعية }
    picture: scene wnl background=blue

  - id: loc
    term: LOC
    ipa: ˌɛl ˌoʊ ˈsi
    partOfSpeech: abbreviation
    definition: Letters for passing out; they can also stand for how awake a person is.
    variants: [fullForm: loss of consciousness, fullForm: level of consciousness]
    layTerm: blackout
    synonymIds: [syncope]
    examples:
      - inNotes: Hit head on door frame; no [LOC] and remembers the whole event.
      - toColleague: Was there any [LOC], or did she stay awake?
      - inNotes: Witnessed [LOC] lasting 30 seconds after rugby tackle; came round on the pitch.
    translations: { es: pérdida de conocimiento, pt: perda de consciência, fr: perte de connaissance, de: Bewusstseinsverlust, ru: потеря сознания, it: perdita di coscienza, tr: bilinç kaybı, pl: utrata przytomności, hi: बेहोशी, ko: 의식 소실, vi: mất ý thức, id: kehilangan kesadaran, ar: فقدان الوعي }
    picture: scene loc background=purple

  - id: h-o
    term: h/o
    ipa: ˈhɪstəri əv
    partOfSpeech: abbreviation
    definition: Written directly before a condition to show that the patient has had it in the past.
    variants: [fullForm: history of]
    examples:
      - inNotes: Avoid ibuprofen because of [h/o] stomach ulcer.
      - inNotes: First ever seizure today; no previous [h/o] epilepsy or head injury.
      - toColleague: Her old chart says "[h/o] DVT", so ask her when that was.
    translations: { es: antecedente de, pt: histórico de, fr: antécédent de, de: in der Vorgeschichte, ru: в анамнезе, it: storia di, tr: öyküsü var, pl: w wywiadzie, hi: का पूर्व इतिहास, ko: 과거력 있음, vi: có tiền sử, id: dengan riwayat, ar: لديه سوابق }
    picture: scene h-o background=green

  - id: n-v
    term: N/V
    ipa: ˌnɔziə ən ˈvɑmətɪŋ
    partOfSpeech: abbreviation
    definition: Written for two symptoms together, feeling sick and throwing up.
    variants: [fullForm: nausea and vomiting]
    synonymIds: [nausea]
    examples:
      - inNotes: Postoperative [N/V] settled after one dose of ondansetron.
      - inNotes: Severe [N/V] at eight weeks of pregnancy; unable to keep fluids down.
      - toColleague: The night note says "denies [N/V]", but I've just found him retching over a bowl.
    translations: { es: náuseas y vómitos, pt: náuseas e vômitos, fr: nausées et vomissements, de: Übelkeit und Erbrechen, ru: тошнота и рвота, it: nausea e vomito, tr: bulantı ve kusma, pl: nudności i wymioty, hi: मतली और उल्टी, ko: 오심과 구토, vi: buồn nôn và nôn, id: mual dan muntah, ar: غثيان وقيء }
    picture: scene n-v background=amber

  - id: abx
    term: Abx
    ipa: ˌæntibaɪˈɑtɪks
    partOfSpeech: abbreviation
    definition: Written for the medicines that treat infections caused by bacteria.
    variants: [fullForm: antibiotics]
    synonymIds: [antibiotic]
    examples:
      - inNotes: Blood cultures taken before starting broad-spectrum [Abx].
      - inNotes: Sore throat likely viral rather than bacterial, so no [Abx] needed.
      - toColleague: The plan just says "continue [Abx]"; is that the gentamicin as well as the amoxicillin?
    translations: { es: antibióticos, pt: antibióticos, fr: antibiotiques, de: Antibiotika, ru: антибиотики, it: antibiotici, tr: antibiyotikler, pl: antybiotyki, hi: एंटीबायोटिक दवाएँ, ko: 항생제, vi: kháng sinh, id: antibiotik, ar: مضادات حيوية }
    picture: scene abx background=purple

  - id: r-v
    term: r/v
    ipa: rɪˈvju
    partOfSpeech: abbreviation
    definition: Written in UK notes for seeing a patient again or checking their treatment.
    variants: [fullForm: review]
    examples:
      - inNotes: Will [r/v] again in clinic in six weeks.
      - inNotes: Abdomen now rigid; urgent surgical [r/v] requested at 21:15.
      - toColleague: The plan says "for dietitian [r/v]"; has she been to see him yet?
    translations: { es: revisión, pt: reavaliação, fr: réévaluation, de: Verlaufskontrolle, ru: повторный осмотр, it: rivalutazione, tr: yeniden değerlendirme, pl: ponowna ocena, hi: दोबारा जाँच, ko: 재평가, vi: khám lại, id: evaluasi ulang, ar: إعادة تقييم }
    picture: scene r-v background=green

  - id: d-w
    term: d/w
    ipa: dɪˈskʌst ˌwɪθ
    partOfSpeech: abbreviation
    definition: Written before the name of the person you talked to about a case.
    variants: [fullForm: discussed with]
    examples:
      - inNotes: Case [d/w] Dr Rahman, who agrees with the plan.
      - inNotes: Risks and benefits of surgery [d/w] patient and her son; questions answered.
      - toColleague: You've put "[d/w] microbiology", but please add the name of whoever you spoke to.
    translations: { es: comentado con, pt: discutido com, fr: discuté avec, de: besprochen mit, ru: обсуждено с, it: discusso con, tr: ile görüşüldü, pl: omówiono z, hi: से चर्चा की गई, ko: 상의함, vi: đã trao đổi với, id: didiskusikan dengan, ar: نوقش مع }
    picture: scene d-w background=pink

  - id: i-o
    term: I&O
    ipa: ˌaɪ ən ˈoʊ
    partOfSpeech: abbreviation
    definition: US letters for the record of all the fluid that enters and leaves a patient.
    variants: [fullForm: intake and output]
    examples:
      - toColleague: He's on strict [I&O], so measure every drink and every void.
      - inNotes: "Shift [I&O] totals: 950 mL in, 1,400 mL out."
      - toColleague: Add the drain volume to her [I&O].
    translations: { es: entradas y salidas, pt: ganhos e perdas, fr: entrées et sorties, de: Ein- und Ausfuhr, ru: введённая и выделенная жидкость, it: entrate e uscite, tr: aldığı çıkardığı takibi, pl: płyny przyjęte i wydalone, hi: तरल का सेवन और निकास, ko: 섭취량과 배설량, vi: lượng dịch vào ra, id: asupan dan haluaran, ar: السوائل الداخلة والخارجة }
    picture: scene i-o background=purple

  - id: s-p
    term: s/p
    ipa: ˌstætəs ˈpoʊst
    partOfSpeech: abbreviation
    definition: Written in US notes to mean "after", before the name of an operation or event.
    variants: [fullForm: status post]
    synonymIds: [h-o]
    examples:
      - inNotes: Now two days [s/p] total knee replacement.
      - inNotes: Breast cancer, [s/p] mastectomy in 2021, with no evidence of recurrence.
      - toColleague: It can't be his appendix; the chart says he's "[s/p] appendectomy".
    translations: { es: estado posterior a, pt: estado após, fr: dans les suites de, de: Zustand nach, ru: состояние после, it: esiti di, tr: sonrası durum, pl: stan po, hi: के बाद की स्थिति, ko: 시행 후 상태, vi: tình trạng sau, id: status pasca, ar: حالة ما بعد }
    picture: scene s-p background=blue

  - id: tto
    term: TTO
    ipa: ˌti ˌti ˈoʊ
    partOfSpeech: abbreviation
    definition: UK letters for the medicines that a patient is given on leaving hospital.
    variants: [fullForm: to take out, us: discharge medications]
    layTerm: tablets for home
    examples:
      - toColleague: She can't go home until pharmacy dispenses her [TTO].
      - inNotes: "[TTO] written for tomorrow's discharge, with a two-week supply of all medicines."
      - toColleague: Mr Gill has left without his [TTO] bag, and his insulin's in it.
    translations: { es: medicación al alta, pt: medicação de alta, fr: traitement de sortie, de: Entlassmedikation, ru: лекарства при выписке, it: terapia alla dimissione, tr: taburculuk ilaçları, pl: leki wydawane przy wypisie, hi: छुट्टी पर घर ले जाने की दवाएँ, ko: 퇴원약, vi: thuốc mang về khi ra viện, id: obat pulang, ar: أدوية الخروج }
    picture: scene tto background=green

  - id: a-o
    term: A&O
    ipa: ˌeɪ ən ˈoʊ
    partOfSpeech: abbreviation
    definition: US letters meaning that a patient is fully awake and knows their name, the place and the date.
    variants: [fullForm: alert and oriented]
    synonymIds: [oriented, alert]
    examples:
      - inNotes: "[A&O] to person, place, time and situation."
      - toColleague: She was [A&O] times four at breakfast, but now she doesn't know where she is.
      - inNotes: Delirium resolved; now fully [A&O] and gives the correct date.
    translations: { es: consciente y orientado, pt: lúcido e orientado, fr: conscient et orienté, de: wach und orientiert, ru: в сознании и ориентирован, it: vigile e orientato, tr: bilinci açık ve oryante, pl: przytomny i zorientowany, hi: सजग और समय-स्थान से अवगत, ko: 의식 명료하고 지남력 있음, vi: tỉnh táo và định hướng tốt, id: sadar penuh dan berorientasi baik, ar: يقظ ومدرك }
    picture: scene a-o background=amber

  - id: q4h
    term: q4h
    ipa: ˌkju ˌfɔr ˈeɪtʃ
    partOfSpeech: abbreviation
    definition: US shorthand for something repeated six times in a day and night, at equal gaps.
    variants: [fullForm: every four hours]
    synonymIds: [four-hourly]
    examples:
      - inNotes: Vital signs [q4h]; recorded at 08:00, 12:00 and 16:00 so far.
      - toColleague: His nebs are [q4h]; he had one at two, so the next is at six.
      - toColleague: Her neuro checks can drop from hourly to [q4h].
    translations: { es: cada cuatro horas, pt: de quatro em quatro horas, fr: toutes les quatre heures, de: alle vier Stunden, ru: каждые четыре часа, it: ogni quattro ore, tr: dört saatte bir, pl: co cztery godziny, hi: हर चार घंटे में, ko: 4시간마다, vi: bốn giờ một lần, id: setiap empat jam, ar: كل أربع ساعات }
    picture: scene q4h background=green

  - id: dna
    term: DNA
    ipa: ˌdi ˌɛn ˈeɪ
    partOfSpeech: abbreviation
    definition: UK letters recording that a patient missed an appointment without cancelling it.
    variants: [fullForm: did not attend, us: no-show]
    examples:
      - toColleague: She never turned up, so mark her as [DNA].
      - inNotes: Second [DNA] at diabetes clinic; phoned to ask why he missed both appointments.
      - toPatient: "[DNA] in this letter isn't about genes; it means you missed your appointment."
    translations: { es: no acude a la cita, pt: não compareceu, fr: rendez-vous non honoré, de: nicht erschienen, ru: не явился на приём, it: non si è presentato, tr: randevuya gelmedi, pl: nie zgłosił się, hi: तय समय पर नहीं आए, ko: 예약일에 내원하지 않음, vi: không đến khám, id: tidak hadir, ar: لم يحضر الموعد }
    picture: scene dna background=blue

  - id: etoh
    term: ETOH
    ipa: ˌi ˌti ˌoʊ ˈeɪtʃ
    partOfSpeech: abbreviation
    definition: Letters, taken from chemistry, for the substance in beer and wine that makes people drunk.
    variants: [fullForm: ethanol, fullForm: alcohol]
    synonymIds: [alcohol]
    examples:
      - inNotes: "[ETOH] intake: six beers daily, plus whisky at weekends."
      - toColleague: His last drink was six hours ago, so watch for [ETOH] withdrawal.
      - inNotes: Found outside a bar, smelling strongly of [ETOH].
    translations: { es: alcohol etílico, pt: álcool, fr: alcool, de: Alkohol, ru: алкоголь, it: alcol, tr: alkol, pl: alkohol, hi: शराब, ko: 알코올, vi: rượu, id: alkohol, ar: كحول }
    picture: scene etoh background=purple

  - id: oob
    term: OOB
    ipa: ˌaʊt əv ˈbɛd
    partOfSpeech: abbreviation
    definition: Written, mainly in US notes, when a patient is up, either sitting in a chair or walking.
    variants: [fullForm: out of bed]
    examples:
      - inNotes: Assisted [OOB] to chair for all meals.
      - inNotes: Dizzy on getting [OOB] for the first time since surgery; lay down again.
      - toColleague: Her activity order says "[OOB] as tolerated", so let's get her up.
    translations: { es: levantado de la cama, pt: fora do leito, fr: levé du lit, de: aus dem Bett mobilisiert, ru: встаёт с постели, it: fuori dal letto, tr: yatak dışında, pl: poza łóżkiem, hi: बिस्तर से बाहर, ko: 침상 밖 활동, vi: ra khỏi giường, id: turun dari tempat tidur, ar: خارج السرير }
    picture: scene oob background=amber

  - id: perrla
    term: PERRLA
    ipa: ˈpɜrlə
    partOfSpeech: abbreviation
    definition: Letters recording that the black centres of both eyes match and respond normally.
    variants: [fullForm: "pupils equal, round, reactive to light and accommodation"]
    examples:
      - inNotes: "Eyes: [PERRLA], 3 mm on both sides, full range of movement."
      - toColleague: Don't chart [PERRLA] without shining a light.
      - toColleague: The last note says [PERRLA], but now his right pupil is fixed and dilated.
    translations: { es: pupilas isocóricas y normorreactivas, pt: pupilas isocóricas e fotorreagentes, fr: pupilles symétriques et réactives, de: "Pupillen isokor, rund und lichtreagibel", ru: "зрачки равные, круглые, реакции сохранены", it: "pupille isocoriche, isocicliche e normoreagenti", tr: pupiller izokorik ve reaktif, pl: "źrenice równe, okrągłe, prawidłowo reagujące", hi: "पुतलियाँ बराबर, गोल और प्रतिक्रियाशील", ko: 동공 크기 동일하고 반사 정상, vi: "đồng tử đều, tròn, phản xạ tốt", id: pupil bulat isokor dan reaktif, ar: الحدقتان متساويتان ومستديرتان ومتفاعلتان }
    picture: scene perrla background=green

  - id: nocte
    term: nocte
    ipa: ˈnɑkteɪ
    partOfSpeech: abbreviation
    definition: A Latin word on UK prescriptions for a medicine that is taken around bedtime.
    variants: [fullForm: at night, us: qHS]
    examples:
      - toColleague: Her simvastatin is [nocte], so save it until bedtime.
      - inNotes: Amitriptyline causing daytime drowsiness, so timing changed to [nocte].
      - fromPatient: It says "senna [nocte]" here; does that mean when I go to bed?
    translations: { es: por la noche, pt: à noite, fr: au coucher, de: zur Nacht, ru: на ночь, it: alla sera, tr: gece yatarken, pl: na noc, hi: रात को, ko: 취침 전, vi: vào buổi tối, id: malam hari, ar: ليلًا }
    picture: scene nocte background=purple

  - id: mane
    term: mane
    ipa: ˈmɑneɪ
    partOfSpeech: abbreviation
    definition: A Latin word in UK notes and prescriptions for the first part of the day.
    variants: [fullForm: in the morning, us: qAM]
    examples:
      - toColleague: His prednisolone is [mane], so give it with breakfast.
      - inNotes: Observe overnight, then home [mane] if well.
      - toPatient: Your water tablet is marked [mane], so take it as soon as you get up.
    translations: { es: por la mañana, pt: pela manhã, fr: le matin, de: morgens, ru: утром, it: al mattino, tr: sabah, pl: rano, hi: सुबह, ko: 아침에, vi: vào buổi sáng, id: pagi hari, ar: صباحًا }
    picture: scene mane background=blue

# Every file of this directory maps a category and a code to its names, separated by commas.
# Crops, problems, symptoms, schemes and topics are in the knowledge base.

# The first day as an offset from today, and the number of days.
day:
  "0:1": today, todays, tonight, this morning, this evening, this afternoon, aaj, aj, आज, இன்று, இன்றைய, இன்றைக்கு, இன்னைக்கு, இன்னிக்கு, இன்னக்கி, innaiku, innaikku, inniku, innikku, innaiki, indru, indraiku, now, just now, abhi, अभी, आजु, आजे, अज्ज, இப்ப, இப்போ, இப்பத்தான், ippo, innaya
  "1:1": tomorrow, tomorow, tmrw, நாளை, நாளைய, நாளைக்கு, naalai, nalai, naalaikku, nalaiku, naalaiku, nalaiki, बिहान, भलके, naalaya, naalakki
  "2:1": day after tomorrow, நாளை மறுநாள், நாளன்னைக்கு, நாளான்னைக்கு, நாளன்னிக்கு, naalai marunaal, naalannaikku, naalanniku, nalanniku, day after, marunaal
  "-1:1": yesterday, yesterdays, last night, last evening, बीती रात, நேற்று, நேத்து, நேத்திக்கு, நேத்தைக்கு, நேத்தே, நேற்றைக்கு, nethu, netru, nethiku, overnight, beeti raat, लंघी रात, पिछली रात
  "-2:1": day before yesterday, day before, முந்தாநாள், முந்தா நாள், முந்தாநேத்து, முந்தா நேத்து, நேற்று முன்தினம், munthanaal, munthanethu, night before, முந்தாநாத்து, முந்தாநா, mundha naal, mundhanaal, mundha nethu
  "7:7": next week, agle hafte, agle saptah, अगले हफ्ते, अगले सप्ताह, அடுத்த வாரம், adutha vaaram, adutha varam, நெக்ஸ்ட் வீக், வர்ற வாரம், coming week
  "-7:8": last week, past week, last few days, recently, pichle hafte, pichhle hafte, पिछले हफ्ते, पिछले सप्ताह, पिछले दिनों, போன வாரம், கடந்த வாரம், சென்ற வாரம், pona vaaram, pona varam, beete hafte, बीते हफ्ते
  "-30:31": last month, past month, pichle mahine, पिछले महीने, போன மாசம், போன மாதம், கடந்த மாதம், pona masam, pona maasam, சென்ற மாதம்
  "30:30": next month, agle mahine, अगले महीने, அடுத்த மாசம், அடுத்த மாதம்
# These point either way, as a weekday does: forward, or back if the clause is in the past tense.
two_way_day:
  "1:1": kal, कल, काल, काल्ह, kaal
  "2:1": parso, parson, परसों, परसो, परौं
  "3:1": tarso, narso, तरसों, नरसों
  "0:7": week, this week, coming days, next few days, hafta, saptah, हफ्ता, सप्ताह, आने वाले दिनों, வாரம், vaaram, varam
festival:
  "1-1": new year, naye saal, नए साल, நியூ இயர், புது வருஷம், புது வருஷத்தன்னைக்கு, new years day, புத்தாண்டு, नये साल
  "1-13": lohri, लोहड़ी, போகி, bhogi, bogi
  "1-14": sankranti, sankrant, संक्रांति, संक्रांत, सकरात, खिचड़ी, सँकरात, माघी, khichdi, makar sankranti
  "1-15": pongal, பொங்கல், தைப்பொங்கல்
  "1-26": republic day, गणतंत्र दिवस
  "12-25": christmas, क्रिसमस, கிறிஸ்துமஸ், बड़े दिन
  "1-16": mattu pongal, மாட்டுப் பொங்கல்
  "1-17": kaanum pongal, காணும் பொங்கல்
range_word:
  since: since, se, से, முதல், இருந்து, லிருந்து, லேருந்து, irunthu, irundhu, lendhu, muthal
  until: till, until, before, by, tak, तक, வரை, வரைக்கும், varaikum
this_month:
  this_month: this month, is mahine, इस महीने, இந்த மாசம், இந்த மாதம், indha maasam, intha masam
weekday:
  "0": monday, somvar, somwar, सोमवार, திங்கள், திங்கட்கிழமை, திங்கள்கிழமை, திங்கக்கிழமை, thingal, som, सोम, सोम्मार, திங்கக்கெழம, மண்டே, thingakezhama, thinga kizhama
  "1": tuesday, mangalvar, mangalwar, मंगलवार, मंगल, செவ்வாய், செவ்வாய்க்கிழமை, செவ்வாக்கிழமை, sevvai, mangal, मंगर, செவ்வா, செவ்வாக்கெழம, sevva, sevvakezhama
  "2": wednesday, budhvar, budhwar, बुधवार, बुध, புதன், புதன்கிழமை, budhan, budh, புதங்கிழமை
  "3": thursday, guruvar, guruwar, veervar, गुरुवार, वीरवार, बृहस्पतिवार, வியாழன், வியாழக்கிழமை, viyazhan, brahaspat, बृहस्पति, बीरवार, बीफे, வியாழக்கெழம, viyazhakizhama, vyazhan, viyazha kizhama, வியாழ கிழமை
  "4": friday, shukravar, shukrawar, शुक्रवार, வெள்ளி, வெள்ளிக்கிழமை, vellikizhamai, shukkar, shukr, शुक्र, जुम्मे, வெள்ளிக்கெழம, velli, vellikelama
  "5": saturday, shanivar, shaniwar, शनिवार, சனி, சனிக்கிழமை, sanikizhamai, सनीचर, शनि, sani
  "5:2": weekend
  "6": sunday, ravivar, raviwar, itwar, रविवार, इतवार, ஞாயிறு, ஞாயிற்றுக்கிழமை, ஞாயித்துக்கிழமை, nyayiru, itwaar, aitvaar, अतवार, संडे, ஞாயித்துக்கெழம, சண்டே, gnayiru, nyayithu kizhama
month:
  "1": january, jan, janvari, जनवरी, ஜனவரி
  "2": february, feb, farvari, फरवरी, பிப்ரவரி
  "3": march, मार्च, மார்ச்
  "4": april, apr, अप्रैल, ஏப்ரல்
  "5": in may, of may, for may, may month, th may, मई, மே
  "6": june, जून, ஜூன்
  "7": july, जुलाई, ஜூலை
  "8": august, aug, अगस्त, ஆகஸ்ட்
  "9": september, sept, sep, सितंबर, सितम्बर, செப்டம்பர்
  "10": october, oct, अक्टूबर, அக்டோபர்
  "11": november, nov, नवंबर, नवम्बर, நவம்பர்
  "12": december, dec, दिसंबर, दिसम्बर, டிசம்பர்
direction:
  ago: ago, back, before, earlier, pehle, pahle, पहले, முன்பு, முன், முன்னாடி, முன்ன, முன்னால, முந்தி, munnadi
  last: last, past, pichle, pichhle, पिछले, बीते, கடந்த, போன, pona
  later: later, after, baad, बाद, கழித்து, கழிச்சு, kalichu
  next: next, coming, agle, अगले, அடுத்த, வர்ற, வரும், adutha, varra
day_period:
  morning: morning, subah, savere, सुबह, सवेरे, காலை, காலைல, காலையில, kaalai, kalaila, dawn, tadke, bhor, तड़के, भोर, भिनसारे, காலம்பற, காத்தால, விடிகாலை, kaalaila, kaathala
  afternoon: afternoon, dopahar, दोपहर, மதியம், மத்தியானம், madhiyam, mathiyanam
  evening: evening, sham, shaam, शाम, மாலை, சாயங்காலம், சாயந்திரம், sayangalam, saanjh, साँझ, சாயந்தரம்
  night: night, raat, रात, இரவு, ராத்திரி, நைட், rathiri, rat, राति, रातीं, ராவு, raavu, raathiri

# Crops without a guide. Nutrients are converted to urea (46 % N), single superphosphate (16 % P2O5) and potash (60 % K2O).
- kinds: [fertilizer.dose]
  crops: [okra]
  text:
    en: Give an acre of okra 40 kg of urea with plenty of rotted manure at planting. Add 40 kg of urea at the first picking.
    hi: एक एकड़ भिंडी में लगाते समय भरपूर सड़ी गोबर खाद के साथ 40 किलो यूरिया डालें। पहली तुड़ाई पर 40 किलो यूरिया दें।
    ta: ஒரு ஏக்கர் வெண்டைக்கு அடியுரமாக நிறைய மக்கிய தொழுவுரத்துடன் 40 கிலோ யூரியா இடுங்கள். முதல் பறிப்பின்போது 40 கிலோ யூரியா இடுங்கள்.
  sources: [pau_vegetables]

- kinds: [fertilizer.dose]
  crops: [okra]
  states: [Tamil Nadu, Puducherry]
  text:
    en: Give an acre of okra 18 kg of urea, 125 kg of superphosphate and 20 kg of potash at planting. Add 18 kg of urea after a month.
    hi: एक एकड़ भिंडी में लगाते समय 18 किलो यूरिया, 125 किलो सिंगल सुपर फास्फेट और 20 किलो पोटाश डालें। एक महीने बाद 18 किलो यूरिया दें।
    ta: ஒரு ஏக்கர் வெண்டைக்கு அடியுரமாக 18 கிலோ யூரியா, 125 கிலோ சூப்பர் பாஸ்பேட், 20 கிலோ பொட்டாஷ் இடுங்கள். ஒரு மாதம் கழித்து 18 கிலோ யூரியா இடுங்கள்.
  sources: [tnau_horticulture]

- kinds: [fertilizer.dose]
  crops: [garlic]
  text:
    en: Give an acre of garlic 155 kg of superphosphate at planting. Add 37 kg of urea on each of days 30, 45 and 60.
    hi: एक एकड़ लहसुन में लगाते समय 155 किलो सिंगल सुपर फास्फेट डालें। 30, 45 और 60 दिन पर हर बार 37 किलो यूरिया दें।
    ta: ஒரு ஏக்கர் பூண்டுக்கு அடியுரமாக 155 கிலோ சூப்பர் பாஸ்பேட் இடுங்கள். 30, 45, 60 ஆம் நாட்களில் தலா 37 கிலோ யூரியா இடுங்கள்.
  sources: [pau_vegetables]

- kinds: [fertilizer.dose]
  crops: [capsicum]
  text:
    en: Give an acre of capsicum 37 kg of urea, 155 kg of superphosphate and 20 kg of potash at planting. Add 37 kg of urea after one month and again after two.
    hi: एक एकड़ शिमला मिर्च में लगाते समय 37 किलो यूरिया, 155 किलो सिंगल सुपर फास्फेट और 20 किलो पोटाश डालें। एक महीने बाद और फिर दो महीने बाद 37 किलो यूरिया दें।
    ta: ஒரு ஏக்கர் குடைமிளகாய்க்கு அடியுரமாக 37 கிலோ யூரியா, 155 கிலோ சூப்பர் பாஸ்பேட், 20 கிலோ பொட்டாஷ் இடுங்கள். முதல் மாத முடிவிலும் இரண்டாம் மாத முடிவிலும் 37 கிலோ யூரியா இடுங்கள்.
  sources: [pau_vegetables, model_written]

- kinds: [fertilizer.dose]
  crops: [bottle_gourd]
  text:
    en: Give an acre of bottle gourd 30 kg of urea with plenty of rotted manure at planting. Add 30 kg of urea at the first picking.
    hi: एक एकड़ लौकी में लगाते समय भरपूर सड़ी गोबर खाद के साथ 30 किलो यूरिया डालें। पहली तुड़ाई पर 30 किलो यूरिया दें।
    ta: ஒரு ஏக்கர் சுரைக்கு அடியுரமாக நிறைய மக்கிய தொழுவுரத்துடன் 30 கிலோ யூரியா இடுங்கள். முதல் பறிப்பின்போது 30 கிலோ யூரியா இடுங்கள்.
  sources: [pau_vegetables]

- kinds: [fertilizer.dose]
  crops: [bitter_gourd]
  text:
    en: Give an acre of bitter gourd 30 kg of urea, 125 kg of superphosphate and 35 kg of potash at planting. Add 30 kg of urea after one month and again after two.
    hi: एक एकड़ करेले में लगाते समय 30 किलो यूरिया, 125 किलो सिंगल सुपर फास्फेट और 35 किलो पोटाश डालें। एक महीने बाद और फिर दो महीने बाद 30 किलो यूरिया दें।
    ta: ஒரு ஏக்கர் பாகலுக்கு அடியுரமாக 30 கிலோ யூரியா, 125 கிலோ சூப்பர் பாஸ்பேட், 35 கிலோ பொட்டாஷ் இடுங்கள். முதல் மாத முடிவிலும் இரண்டாம் மாத முடிவிலும் 30 கிலோ யூரியா இடுங்கள்.
  sources: [pau_vegetables, model_written]

- kinds: [fertilizer.dose]
  crops: [ridge_gourd, sponge_gourd]
  text:
    en: Give an acre of ridge or sponge gourd 30 kg of urea, 125 kg of superphosphate and 35 kg of potash at planting. Add 30 kg of urea after one month and again after two.
    hi: एक एकड़ तोरई में लगाते समय 30 किलो यूरिया, 125 किलो सिंगल सुपर फास्फेट और 35 किलो पोटाश डालें। एक महीने बाद और फिर दो महीने बाद 30 किलो यूरिया दें।
    ta: ஒரு ஏக்கர் பீர்க்கனுக்கு அடியுரமாக 30 கிலோ யூரியா, 125 கிலோ சூப்பர் பாஸ்பேட், 35 கிலோ பொட்டாஷ் இடுங்கள். முதல் மாத முடிவிலும் இரண்டாம் மாத முடிவிலும் 30 கிலோ யூரியா இடுங்கள்.
  sources: [pau_vegetables, model_written]

- kinds: [fertilizer.dose]
  crops: [ash_gourd]
  text:
    en: Give an acre of ash gourd 45 kg of urea, 125 kg of superphosphate and 35 kg of potash at planting. Add 45 kg of urea at flowering.
    hi: एक एकड़ पेठे में लगाते समय 45 किलो यूरिया, 125 किलो सिंगल सुपर फास्फेट और 35 किलो पोटाश डालें। फूल आने पर 45 किलो यूरिया दें।
    ta: ஒரு ஏக்கர் சாம்பல் பூசணிக்கு அடியுரமாக 45 கிலோ யூரியா, 125 கிலோ சூப்பர் பாஸ்பேட், 35 கிலோ பொட்டாஷ் இடுங்கள். பூக்கும்போது 45 கிலோ யூரியா இடுங்கள்.
  sources: [pau_vegetables]

- kinds: [fertilizer.dose]
  crops: [round_gourd]
  text:
    en: Give an acre of tinda 30 kg of urea, 125 kg of superphosphate and 35 kg of potash at planting. Add 60 kg of urea after a month.
    hi: एक एकड़ टिंडे में लगाते समय 30 किलो यूरिया, 125 किलो सिंगल सुपर फास्फेट और 35 किलो पोटाश डालें। एक महीने बाद 60 किलो यूरिया दें।
    ta: ஒரு ஏக்கர் டிண்டாவுக்கு அடியுரமாக 30 கிலோ யூரியா, 125 கிலோ சூப்பர் பாஸ்பேட், 35 கிலோ பொட்டாஷ் இடுங்கள். ஒரு மாதம் கழித்து 60 கிலோ யூரியா இடுங்கள்.
  sources: [pau_vegetables]

- kinds: [fertilizer.dose]
  crops: [pumpkin]
  text:
    en: Give an acre of pumpkin 45 kg of urea with plenty of rotted manure at planting. Add 45 kg of urea after a month.
    hi: एक एकड़ कद्दू में लगाते समय भरपूर सड़ी गोबर खाद के साथ 45 किलो यूरिया डालें। एक महीने बाद 45 किलो यूरिया दें।
    ta: ஒரு ஏக்கர் பூசணிக்கு அடியுரமாக நிறைய மக்கிய தொழுவுரத்துடன் 45 கிலோ யூரியா இடுங்கள். ஒரு மாதம் கழித்து 45 கிலோ யூரியா இடுங்கள்.
  sources: [pau_vegetables]

- kinds: [fertilizer.dose]
  crops: [muskmelon]
  text:
    en: Give an acre of muskmelon 37 kg of urea, 155 kg of superphosphate and 40 kg of potash at planting. Add 73 kg of urea after a month.
    hi: एक एकड़ खरबूजे में लगाते समय 37 किलो यूरिया, 155 किलो सिंगल सुपर फास्फेट और 40 किलो पोटाश डालें। एक महीने बाद 73 किलो यूरिया दें।
    ta: ஒரு ஏக்கர் முலாம்பழத்துக்கு அடியுரமாக 37 கிலோ யூரியா, 155 கிலோ சூப்பர் பாஸ்பேட், 40 கிலோ பொட்டாஷ் இடுங்கள். ஒரு மாதம் கழித்து 73 கிலோ யூரியா இடுங்கள்.
  sources: [pau_vegetables]

- kinds: [fertilizer.dose]
  crops: [carrot]
  text:
    en: Give an acre of carrot 55 kg of urea, 75 kg of superphosphate and 50 kg of potash at planting.
    hi: एक एकड़ गाजर में लगाते समय 55 किलो यूरिया, 75 किलो सिंगल सुपर फास्फेट और 50 किलो पोटाश डालें।
    ta: ஒரு ஏக்கர் கேரட்டுக்கு அடியுரமாக 55 கிலோ யூரியா, 75 கிலோ சூப்பர் பாஸ்பேட், 50 கிலோ பொட்டாஷ் இடுங்கள்.
  sources: [pau_vegetables]

- kinds: [fertilizer.dose]
  crops: [radish]
  text:
    en: Give an acre of radish 55 kg of urea and 75 kg of superphosphate at planting.
    hi: एक एकड़ मूली में लगाते समय 55 किलो यूरिया और 75 किलो सिंगल सुपर फास्फेट डालें।
    ta: ஒரு ஏக்கர் முள்ளங்கிக்கு அடியுரமாக 55 கிலோ யூரியா, 75 கிலோ சூப்பர் பாஸ்பேட் இடுங்கள்.
  sources: [pau_vegetables]

- kinds: [fertilizer.dose]
  crops: [turnip]
  text:
    en: Give an acre of turnip 55 kg of urea and 75 kg of superphosphate at planting.
    hi: एक एकड़ शलजम में लगाते समय 55 किलो यूरिया और 75 किलो सिंगल सुपर फास्फेट डालें।
    ta: ஒரு ஏக்கர் டர்னிப்புக்கு அடியுரமாக 55 கிலோ யூரியா, 75 கிலோ சூப்பர் பாஸ்பேட் இடுங்கள்.
  sources: [pau_vegetables]

- kinds: [fertilizer.dose]
  crops: [broccoli]
  text:
    en: Give an acre of broccoli 55 kg of urea, 155 kg of superphosphate and 40 kg of potash at planting. Add 55 kg of urea after a month.
    hi: एक एकड़ ब्रोकली में लगाते समय 55 किलो यूरिया, 155 किलो सिंगल सुपर फास्फेट और 40 किलो पोटाश डालें। एक महीने बाद 55 किलो यूरिया दें।
    ta: ஒரு ஏக்கர் ப்ரோக்கோலிக்கு அடியுரமாக 55 கிலோ யூரியா, 155 கிலோ சூப்பர் பாஸ்பேட், 40 கிலோ பொட்டாஷ் இடுங்கள். ஒரு மாதம் கழித்து 55 கிலோ யூரியா இடுங்கள்.
  sources: [pau_vegetables]

- kinds: [fertilizer.dose]
  crops: [spinach]
  text:
    en: Give an acre of spinach 37 kg of urea and 75 kg of superphosphate at planting. Add 19 kg of urea after each of the first two cuttings.
    hi: एक एकड़ पालक में लगाते समय 37 किलो यूरिया और 75 किलो सिंगल सुपर फास्फेट डालें। पहली दो कटाइयों के बाद हर बार 19 किलो यूरिया दें।
    ta: ஒரு ஏக்கர் பாலக் கீரைக்கு அடியுரமாக 37 கிலோ யூரியா, 75 கிலோ சூப்பர் பாஸ்பேட் இடுங்கள். முதல் இரண்டு அறுப்புக்குப் பின் தலா 19 கிலோ யூரியா இடுங்கள்.
  sources: [pau_vegetables]

- kinds: [fertilizer.dose]
  crops: [colocasia]
  text:
    en: Give an acre of colocasia 45 kg of urea, 125 kg of superphosphate and 35 kg of potash at planting. Add 45 kg of urea at 40 days.
    hi: एक एकड़ अरबी में लगाते समय 45 किलो यूरिया, 125 किलो सिंगल सुपर फास्फेट और 35 किलो पोटाश डालें। 40 दिन पर 45 किलो यूरिया दें।
    ta: ஒரு ஏக்கர் சேப்பங்கிழங்குக்கு அடியுரமாக 45 கிலோ யூரியா, 125 கிலோ சூப்பர் பாஸ்பேட், 35 கிலோ பொட்டாஷ் இடுங்கள். 40 ஆம் நாளில் 45 கிலோ யூரியா இடுங்கள்.
  sources: [pau_vegetables]

- kinds: [fertilizer.dose]
  crops: [sweet_potato]
  text:
    en: Give an acre of sweet potato 65 kg of urea, 155 kg of superphosphate and 35 kg of potash at planting.
    hi: एक एकड़ शकरकंद में लगाते समय 65 किलो यूरिया, 155 किलो सिंगल सुपर फास्फेट और 35 किलो पोटाश डालें।
    ta: ஒரு ஏக்கர் சர்க்கரைவள்ளிக்கு அடியுரமாக 65 கிலோ யூரியா, 155 கிலோ சூப்பர் பாஸ்பேட், 35 கிலோ பொட்டாஷ் இடுங்கள்.
  sources: [pau_vegetables, model_written]

- kinds: [fertilizer.dose]
  crops: [cowpea]
  text:
    en: Give an acre of cowpea 45 kg of urea, 100 kg of superphosphate and 16 kg of potash at planting.
    hi: एक एकड़ लोबिया में लगाते समय 45 किलो यूरिया, 100 किलो सिंगल सुपर फास्फेट और 16 किलो पोटाश डालें।
    ta: ஒரு ஏக்கர் தட்டைப்பயறுக்கு அடியுரமாக 45 கிலோ யூரியா, 100 கிலோ சூப்பர் பாஸ்பேட், 16 கிலோ பொட்டாஷ் இடுங்கள்.
  sources: [pau_vegetables]

- kinds: [fertilizer.dose]
  crops: [guar]
  text:
    en: Give an acre of guar 17 kg of urea and 120 kg of superphosphate at planting.
    hi: एक एकड़ ग्वार में लगाते समय 17 किलो यूरिया और 120 किलो सिंगल सुपर फास्फेट डालें।
    ta: ஒரு ஏக்கர் கொத்தவரைக்கு அடியுரமாக 17 கிலோ யூரியா, 120 கிலோ சூப்பர் பாஸ்பேட் இடுங்கள்.
  sources: [pau_kharif]

- kinds: [fertilizer.dose]
  crops: [guar]
  states: [Tamil Nadu, Puducherry]
  text:
    en: Give an acre of guar 22 kg of urea, 125 kg of superphosphate and 17 kg of potash at planting. Add 22 kg of urea after a month.
    hi: एक एकड़ ग्वार में लगाते समय 22 किलो यूरिया, 125 किलो सिंगल सुपर फास्फेट और 17 किलो पोटाश डालें। एक महीने बाद 22 किलो यूरिया दें।
    ta: ஒரு ஏக்கர் கொத்தவரைக்கு அடியுரமாக 22 கிலோ யூரியா, 125 கிலோ சூப்பர் பாஸ்பேட், 17 கிலோ பொட்டாஷ் இடுங்கள். ஒரு மாதம் கழித்து 22 கிலோ யூரியா இடுங்கள்.
  sources: [tnau_horticulture]

- kinds: [fertilizer.dose]
  crops: [lablab]
  text:
    en: Give an acre of bush lablab 22 kg of urea and 125 kg of superphosphate at planting.
    hi: एक एकड़ झाड़ीदार सेम में लगाते समय 22 किलो यूरिया और 125 किलो सिंगल सुपर फास्फेट डालें।
    ta: ஒரு ஏக்கர் செடி அவரைக்கு அடியுரமாக 22 கிலோ யூரியா, 125 கிலோ சூப்பர் பாஸ்பேட் இடுங்கள்.
  sources: [tnau_horticulture]

- kinds: [fertilizer.dose]
  crops: [linseed]
  text:
    en: Give an acre of linseed 55 kg of urea and 100 kg of superphosphate at planting.
    hi: एक एकड़ अलसी में लगाते समय 55 किलो यूरिया और 100 किलो सिंगल सुपर फास्फेट डालें।
    ta: ஒரு ஏக்கர் ஆளிவிதைக்கு அடியுரமாக 55 கிலோ யூரியா, 100 கிலோ சூப்பர் பாஸ்பேட் இடுங்கள்.
  sources: [pau_rabi]

- kinds: [fertilizer.dose]
  crops: [berseem]
  text:
    en: Give an acre of berseem 22 kg of urea and 185 kg of superphosphate at planting.
    hi: एक एकड़ बरसीम में लगाते समय 22 किलो यूरिया और 185 किलो सिंगल सुपर फास्फेट डालें।
    ta: ஒரு ஏக்கர் பெர்சீமுக்கு அடியுரமாக 22 கிலோ யூரியா, 185 கிலோ சூப்பர் பாஸ்பேட் இடுங்கள்.
  sources: [pau_rabi]

- kinds: [fertilizer.dose]
  crops: [lucerne]
  text:
    en: Give an acre of lucerne 22 kg of urea and 200 kg of superphosphate at planting.
    hi: एक एकड़ रिजके में लगाते समय 22 किलो यूरिया और 200 किलो सिंगल सुपर फास्फेट डालें।
    ta: ஒரு ஏக்கர் குதிரைமசாலுக்கு அடியுரமாக 22 கிலோ யூரியா, 200 கிலோ சூப்பர் பாஸ்பேட் இடுங்கள்.
  sources: [pau_rabi]

- kinds: [fertilizer.dose]
  crops: [oats]
  text:
    en: Give an acre of fodder oats 33 kg of urea and 50 kg of superphosphate at planting. Add 33 kg of urea after a month.
    hi: एक एकड़ चारे की जई में लगाते समय 33 किलो यूरिया और 50 किलो सिंगल सुपर फास्फेट डालें। एक महीने बाद 33 किलो यूरिया दें।
    ta: ஒரு ஏக்கர் தீவன ஓட்ஸுக்கு அடியுரமாக 33 கிலோ யூரியா, 50 கிலோ சூப்பர் பாஸ்பேட் இடுங்கள். ஒரு மாதம் கழித்து 33 கிலோ யூரியா இடுங்கள்.
  sources: [pau_rabi]

- kinds: [fertilizer.dose]
  crops: [mint]
  text:
    en: Give an acre of mentha 33 kg of urea and 100 kg of superphosphate at planting. Add 33 kg of urea at 40 days.
    hi: एक एकड़ मेंथा में लगाते समय 33 किलो यूरिया और 100 किलो सिंगल सुपर फास्फेट डालें। 40 दिन पर 33 किलो यूरिया दें।
    ta: ஒரு ஏக்கர் புதினாவுக்கு அடியுரமாக 33 கிலோ யூரியா, 100 கிலோ சூப்பர் பாஸ்பேட் இடுங்கள். 40 ஆம் நாளில் 33 கிலோ யூரியா இடுங்கள்.
  sources: [pau_rabi]

- kinds: [fertilizer.dose]
  crops: [coriander]
  text:
    en: Give an acre of coriander 33 kg of urea with plenty of rotted manure at planting. Add 33 kg of urea at flowering.
    hi: एक एकड़ धनिये में लगाते समय भरपूर सड़ी गोबर खाद के साथ 33 किलो यूरिया डालें। फूल आने पर 33 किलो यूरिया दें।
    ta: ஒரு ஏக்கர் கொத்தமல்லிக்கு அடியுரமாக நிறைய மக்கிய தொழுவுரத்துடன் 33 கிலோ யூரியா இடுங்கள். பூக்கும்போது 33 கிலோ யூரியா இடுங்கள்.
  sources: [pau_vegetables]

- kinds: [fertilizer.dose]
  crops: [coriander]
  states: [Tamil Nadu, Puducherry]
  text:
    en: Give an acre of coriander 9 kg of urea, 100 kg of superphosphate and 14 kg of potash at planting. Add 9 kg of urea after a month.
    hi: एक एकड़ धनिये में लगाते समय 9 किलो यूरिया, 100 किलो सिंगल सुपर फास्फेट और 14 किलो पोटाश डालें। एक महीने बाद 9 किलो यूरिया दें।
    ta: ஒரு ஏக்கர் கொத்தமல்லிக்கு அடியுரமாக 9 கிலோ யூரியா, 100 கிலோ சூப்பர் பாஸ்பேட், 14 கிலோ பொட்டாஷ் இடுங்கள். ஒரு மாதம் கழித்து 9 கிலோ யூரியா இடுங்கள்.
  sources: [tnau_horticulture]

- kinds: [fertilizer.dose]
  crops: [cumin]
  text:
    en: Give an acre of cumin 13 kg of urea, 50 kg of superphosphate and 10 kg of potash at planting. Add 13 kg of urea after a month.
    hi: एक एकड़ जीरे में लगाते समय 13 किलो यूरिया, 50 किलो सिंगल सुपर फास्फेट और 10 किलो पोटाश डालें। एक महीने बाद 13 किलो यूरिया दें।
    ta: ஒரு ஏக்கர் சீரகத்துக்கு அடியுரமாக 13 கிலோ யூரியா, 50 கிலோ சூப்பர் பாஸ்பேட், 10 கிலோ பொட்டாஷ் இடுங்கள். ஒரு மாதம் கழித்து 13 கிலோ யூரியா இடுங்கள்.
  sources: [icar_rabi]

- kinds: [fertilizer.dose]
  crops: [fenugreek]
  text:
    en: Give an acre of fenugreek 22 kg of urea, 63 kg of superphosphate and 34 kg of potash at planting. Add 22 kg of urea after a month.
    hi: एक एकड़ मेथी में लगाते समय 22 किलो यूरिया, 63 किलो सिंगल सुपर फास्फेट और 34 किलो पोटाश डालें। एक महीने बाद 22 किलो यूरिया दें।
    ta: ஒரு ஏக்கர் வெந்தயத்துக்கு அடியுரமாக 22 கிலோ யூரியா, 63 கிலோ சூப்பர் பாஸ்பேட், 34 கிலோ பொட்டாஷ் இடுங்கள். ஒரு மாதம் கழித்து 22 கிலோ யூரியா இடுங்கள்.
  sources: [tnau_horticulture]

- kinds: [fertilizer.dose]
  crops: [fennel]
  text:
    en: Give an acre of fennel 22 kg of urea and 25 kg of superphosphate at planting. Add 22 kg of urea at flowering.
    hi: एक एकड़ सौंफ में लगाते समय 22 किलो यूरिया और 25 किलो सिंगल सुपर फास्फेट डालें। फूल आने पर 22 किलो यूरिया दें।
    ta: ஒரு ஏக்கர் சோம்புக்கு அடியுரமாக 22 கிலோ யூரியா, 25 கிலோ சூப்பர் பாஸ்பேட் இடுங்கள். பூக்கும்போது 22 கிலோ யூரியா இடுங்கள்.
  sources: [tnau_horticulture]

- kinds: [fertilizer.dose]
  crops: [marigold]
  text:
    en: Give an acre of marigold 40 kg of urea, 225 kg of superphosphate and 50 kg of potash at planting. Add 40 kg of urea at 45 days.
    hi: एक एकड़ गेंदे में लगाते समय 40 किलो यूरिया, 225 किलो सिंगल सुपर फास्फेट और 50 किलो पोटाश डालें। 45 दिन पर 40 किलो यूरिया दें।
    ta: ஒரு ஏக்கர் செண்டுமல்லிக்கு அடியுரமாக 40 கிலோ யூரியா, 225 கிலோ சூப்பர் பாஸ்பேட், 50 கிலோ பொட்டாஷ் இடுங்கள். 45 ஆம் நாளில் 40 கிலோ யூரியா இடுங்கள்.
  sources: [tnau_horticulture]

- kinds: [fertilizer.dose]
  crops: [tuberose]
  text:
    en: Give an acre of tuberose 58 kg of urea, 500 kg of superphosphate and 135 kg of potash at planting. Add 58 kg of urea after two months and again after three.
    hi: एक एकड़ रजनीगंधा में लगाते समय 58 किलो यूरिया, 500 किलो सिंगल सुपर फास्फेट और 135 किलो पोटाश डालें। दो महीने बाद और फिर तीन महीने बाद 58 किलो यूरिया दें।
    ta: ஒரு ஏக்கர் சம்பங்கிக்கு அடியுரமாக 58 கிலோ யூரியா, 500 கிலோ சூப்பர் பாஸ்பேட், 135 கிலோ பொட்டாஷ் இடுங்கள். இரண்டாம் மாத முடிவிலும் மூன்றாம் மாத முடிவிலும் 58 கிலோ யூரியா இடுங்கள்.
  sources: [tnau_horticulture]

- kinds: [fertilizer.dose]
  crops: [ginger]
  text:
    en: Give an acre of ginger 125 kg of superphosphate and 17 kg of potash at planting. Add 33 kg of urea and 8 kg of potash on each of days 45 and 90.
    hi: एक एकड़ अदरक में लगाते समय 125 किलो सिंगल सुपर फास्फेट और 17 किलो पोटाश डालें। 45 और 90 दिन पर हर बार 33 किलो यूरिया और 8 किलो पोटाश दें।
    ta: ஒரு ஏக்கர் இஞ்சிக்கு அடியுரமாக 125 கிலோ சூப்பர் பாஸ்பேட், 17 கிலோ பொட்டாஷ் இடுங்கள். 45, 90 ஆம் நாட்களில் தலா 33 கிலோ யூரியா, 8 கிலோ பொட்டாஷ் இடுங்கள்.
  sources: [tnau_horticulture]
